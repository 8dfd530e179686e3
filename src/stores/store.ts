/** Builds the Redux store over a set of device services. */
import {
  combineSlices,
  configureStore,
  createDynamicMiddleware,
  type Middleware,
  type Reducer,
  type ReducersMapObject,
} from '@reduxjs/toolkit';
import { type PersistedState, persistReducer, persistStore } from 'redux-persist';

import type { Device } from '@/device';

import type { SavedState } from './saved-slices';
import { SLICE_TABLE } from './slice-table';
import { queueEdits } from './spaces/queue-edits';
import { refuseOrphans } from './storage/edits';
import { createKeeper, type Keeper } from './storage/keeper';
import { replaceable, storageStatus } from './storage/status';

const savedReducers = Object.fromEntries(
  Object.entries(SLICE_TABLE).map(([name, slice]) => [name, replaceable(name, slice)])
) as ReducersMapObject<SavedState>;

export function createAppStore(device: Device) {
  const rootReducer = combineSlices({ ...savedReducers, storage: storageStatus.reducer });
  const lateMiddleware = createDynamicMiddleware();
  const keeper: Keeper = createKeeper(
    device,
    SLICE_TABLE,
    {
      getState: () => ({ ...store.getState() }),
      dispatch: (action) => store.dispatch(action),
    },
    (actions) => queueEdits(refuseOrphans(actions, store.getState().soldiers), store.getState())
  );

  // redux-persist decides when to read and write. The keeper does both, because redux-persist's
  // own read saves empty state over whatever it fails to read in time.
  const reducer = persistReducer(
    {
      key: 'majung',
      whitelist: Object.keys(SLICE_TABLE),
      timeout: 0,
      serialize: false,
      getStoredState: () => keeper.open() as Promise<unknown> as Promise<PersistedState>,
      storage: { getItem: keeper.open, setItem: keeper.flush, removeItem: keeper.wipe },
    },
    rootReducer
  );

  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      // Both checks walk the whole state on every action, which stalls a long history.
      defaults({
        thunk: { extraArgument: device },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(lateMiddleware.middleware),
  });

  function addPart(
    part: { reducerPath: string; reducer: Reducer },
    ...middleware: Middleware[]
  ): void {
    if (part.reducerPath in store.getState()) return;
    rootReducer.inject(part);
    lateMiddleware.addMiddleware(...middleware);
    // A reducer has no state until it has seen an action.
    store.dispatch({ type: 'store/partAdded' });
  }

  persistStore(store, null, keeper.start);
  return Object.assign(store, { keeper, addPart });
}

const stores = new WeakMap<Device, AppStore>();

/** The device's one store. A background task that writes shares it, or each would overwrite the other. */
export function storeOf(device: Device): AppStore {
  if (!stores.has(device)) stores.set(device, createAppStore(device));
  return stores.get(device)!;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];

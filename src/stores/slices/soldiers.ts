/** The soldiers whose service is counted here, and which of them is on screen. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Soldier, soldiersSchema } from '@/lib/service/soldier';

import type { SavedSlice } from '../saved-slice';

export interface SoldiersState {
  list: Soldier[];
  activeId: string | null;
}

const initialState: SoldiersState = { list: [], activeId: null };

const slice = createSlice({
  name: 'soldiers',
  initialState,
  reducers: {
    /** A new soldier comes on screen; a changed one keeps his place. */
    soldierSaved(state, { payload: soldier }: PayloadAction<Soldier>) {
      const index = state.list.findIndex(({ id }) => id === soldier.id);
      if (index >= 0) {
        state.list[index] = soldier;
      } else {
        state.list.push(soldier);
        state.activeId = soldier.id;
      }
    },
    soldierRemoved(state, { payload: removedId }: PayloadAction<string>) {
      state.list = state.list.filter(({ id }) => id !== removedId);
      if (state.activeId === removedId) state.activeId = state.list[0]?.id ?? null;
    },
    soldierChosen(state, { payload: chosenId }: PayloadAction<string>) {
      if (state.list.some(({ id }) => id === chosenId)) state.activeId = chosenId;
    },
  },
  selectors: {
    selectSoldiers: (state): Soldier[] => state.list,
    selectActiveSoldier: ({ list, activeId }): Soldier | undefined =>
      list.find(({ id }) => id === activeId) ?? list[0],
  },
});

export const { soldierSaved, soldierRemoved, soldierChosen } = slice.actions;
export const { selectSoldiers, selectActiveSoldier } = slice.selectors;

export const savedSoldiers: SavedSlice<SoldiersState> = {
  reducer: slice.reducer,
  schema: soldiersSchema,
  // 2 added only optional fields: his space, graduation, phone hours, checklists and her birthday.
  migrations: [(soldiers) => soldiers],
  keeping: 'record',
};

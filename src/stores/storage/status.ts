/** What could not be read from the device, and whether the last write failed. */
import {
  createAction,
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { SavedSlice } from '../saved-slice';

export type ReadProblem = 'slow' | 'failed' | 'damaged' | 'newer' | 'noKey';
/**
 * `held`: the slice could not be read, so nothing may be written over it.
 * `gone`: the record, or its soldier, was deleted meanwhile.
 */
export type WriteProblem = 'failed' | 'tooLarge' | 'invalid' | 'held' | 'gone';

/** How every write to the device answers. */
export type WriteResult<Problem = WriteProblem> =
  { ok: true; problem?: undefined } | { ok: false; problem: Problem };

export interface StorageStatus {
  problems: Partial<Record<string, ReadProblem>>;
  unsaved: WriteProblem | null;
}

/** Puts whole slices in place, by name: after a read, or to restore a backup. */
export const slicesReplaced = createAction<Record<string, unknown>>('storage/slicesReplaced');

/** The slice's reducer, which also obeys `slicesReplaced`. */
export function replaceable<State>(
  name: string,
  slice: SavedSlice<State>
): (state: State | undefined, action: UnknownAction) => State {
  return (state, action) =>
    slicesReplaced.match(action) && name in action.payload
      ? (action.payload[name] as State)
      : slice.reducer(state, action);
}

const initialState: StorageStatus = { problems: {}, unsaved: null };

export const storageStatus = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    readFailed(state, { payload }: PayloadAction<{ name: string; problem: ReadProblem }>) {
      state.problems[payload.name] = payload.problem;
    },
    writeEnded(state, { payload }: PayloadAction<WriteProblem | null>) {
      state.unsaved = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(slicesReplaced, (state, { payload }) => {
      for (const name of Object.keys(payload)) delete state.problems[name];
    }),
});

export const { readFailed, writeEnded } = storageStatus.actions;

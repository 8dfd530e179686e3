/** The post and comments being written. They outlive a failed send, a restart and an expired session. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type Draft,
  draftSchema,
  keptText,
  type UnsentComment,
  withComment,
} from '@/lib/community/draft';

import type { SavedSlice } from '../saved-slice';

const initialState: Draft = { text: '', photo: null, tried: null, comments: [] };

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    postTyped: (draft, { payload }: PayloadAction<string>) => void (draft.text = keptText(payload)),
    photoSet: (draft, { payload }: PayloadAction<Draft['photo']>) => void (draft.photo = payload),
    postTried: (draft, { payload }: PayloadAction<Draft['tried']>) => void (draft.tried = payload),
    postSent: ({ comments }) => ({ ...initialState, comments }),
    commentTyped: (draft, { payload }: PayloadAction<UnsentComment>) =>
      void (draft.comments = withComment(draft.comments, payload)),
    draftsDiscarded: () => initialState,
  },
});

export const { postTyped, photoSet, postTried, postSent, commentTyped, draftsDiscarded } =
  slice.actions;

export const savedDraft: SavedSlice<Draft> = {
  reducer: slice.reducer,
  schema: draftSchema,
  keeping: 'local',
  mediaNames: ({ photo }) => (photo ? [photo.name] : []),
};

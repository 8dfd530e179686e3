/**
 * The list of conversations as last heard, and the letters being written. Both outlive an expired
 * session, and go at sign-out or when another account signs in.
 */
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { AccountState } from '@/lib/account/state';
import type { Conversation } from '@/lib/api/letters';
import {
  type LetterDraft,
  lettersSchema,
  type LettersState,
  type Listed,
  withGone,
} from '@/lib/letters/state';
import { sameData } from '@/lib/saved/same-data';

import type { SavedSlice } from '../saved-slice';
import { accountRead, selectUid } from './account';

const initialState: LettersState = { uid: null, conversations: [], drafts: [] };

type Owned<Payload> = PayloadAction<Payload & { uid: string }>;

const slice = createSlice({
  name: 'letters',
  initialState,
  reducers: {
    conversationsRead(state, { payload: { uid, items } }: Owned<{ items: Conversation[] }>) {
      const before = original(state)!.conversations;
      const after = withGone(items, before);
      state.uid ??= uid;
      if (state.uid === uid && !sameData(before, after)) state.conversations = after;
    },
    conversationErased(state, { payload }: PayloadAction<string>) {
      state.conversations = state.conversations.filter(({ id }) => id !== payload);
    },
    letterDraftKept(state, { payload: { uid, draft } }: Owned<{ draft: LetterDraft }>) {
      state.uid ??= uid;
      if (state.uid !== uid) return;
      const others = state.drafts.filter(
        ({ id, text, photos }) => id !== draft.id && (text || photos.length)
      );
      state.drafts = [draft, ...others];
    },
    letterDraftDropped(state, { payload }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(({ id }) => id !== payload);
    },
    lettersForgotten: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(accountRead, (state, { payload: { uid } }) =>
      (state.uid ?? uid) === uid ? state : initialState
    ),
});

export const {
  conversationsRead,
  conversationErased,
  letterDraftKept,
  letterDraftDropped,
  lettersForgotten,
} = slice.actions;

type State = { letters: LettersState; account: AccountState };

const selectOwn = (state: State): LettersState =>
  state.letters.uid === selectUid(state) ? state.letters : initialState;
export const selectConversations = (state: State): Listed[] => selectOwn(state).conversations;
export const selectLetterDrafts = (state: State): LetterDraft[] => selectOwn(state).drafts;

export const savedLetters: SavedSlice<LettersState> = {
  reducer: slice.reducer,
  schema: v.lazy(() => lettersSchema),
  keeping: 'local',
  mediaNames: ({ drafts }) =>
    drafts.flatMap(({ photos }) => photos.flatMap(({ name }) => name ?? [])),
};

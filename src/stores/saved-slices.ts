/** Every slice that is kept on the device. A name here is part of its storage key, so it is final. */
import type { SavedSlice } from './saved-slice';
import { savedAccount } from './slices/account';
import { savedAppearance } from './slices/appearance';
import { savedCache } from './slices/cache';
import { savedCalls } from './slices/calls';
import { savedCycle } from './slices/cycle';
import { savedDraft } from './slices/draft';
import { savedEvents } from './slices/events';
import { savedFamily } from './slices/family';
import { savedGames } from './slices/games';
import { savedLeave } from './slices/leave';
import { savedLetters } from './slices/letters';
import { savedPlacedWidgets } from './slices/placed-widgets';
import { savedPlaces } from './slices/places';
import { savedRedeeming } from './slices/redeeming';
import { savedReminders } from './slices/reminders';
import { savedSavings } from './slices/savings';
import { savedSettings } from './slices/settings';
import { savedSoldiers } from './slices/soldiers';
import { savedSpaces } from './slices/spaces';
import { savedWidgets } from './slices/widgets';

export const SAVED_SLICES = {
  soldiers: savedSoldiers,
  account: savedAccount,
  appearance: savedAppearance,
  cache: savedCache,
  calls: savedCalls,
  cycle: savedCycle,
  draft: savedDraft,
  events: savedEvents,
  family: savedFamily,
  games: savedGames,
  leave: savedLeave,
  letters: savedLetters,
  placedWidgets: savedPlacedWidgets,
  places: savedPlaces,
  redeeming: savedRedeeming,
  reminders: savedReminders,
  savings: savedSavings,
  settings: savedSettings,
  spaces: savedSpaces,
  widgets: savedWidgets,
};

export type SliceName = keyof typeof SAVED_SLICES;
export const SLICE_NAMES = Object.keys(SAVED_SLICES) as SliceName[];

export type SavedState = {
  [Name in SliceName]: (typeof SAVED_SLICES)[Name] extends SavedSlice<infer State> ? State : never;
};

/** Every slice that is kept on the device. A name here is part of its storage key, so it is final. */
import { savedAccount } from './account';
import { savedAppearance } from './appearance';
import { savedCache } from './cache';
import { savedCalls } from './calls';
import { savedCycle } from './cycle';
import { savedDraft } from './draft';
import { savedEvents } from './events';
import { savedFamily } from './family';
import { savedGames } from './games';
import { savedLeave } from './leave';
import { savedPlaces } from './places';
import { savedRedeeming } from './redeeming';
import { savedReminders } from './reminders';
import type { SavedSlice } from './saved-slice';
import { savedSavings } from './savings';
import { savedSettings } from './settings';
import { savedSoldiers } from './soldiers';
import { savedWidgets } from './widgets';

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
  places: savedPlaces,
  redeeming: savedRedeeming,
  reminders: savedReminders,
  savings: savedSavings,
  settings: savedSettings,
  widgets: savedWidgets,
};

export type SliceName = keyof typeof SAVED_SLICES;
export const SLICE_NAMES = Object.keys(SAVED_SLICES) as SliceName[];

export type SavedState = {
  [Name in SliceName]: (typeof SAVED_SLICES)[Name] extends SavedSlice<infer State> ? State : never;
};

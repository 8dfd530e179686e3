import type { Desktop } from './types';

/** A phone has none of this: its store installs and updates the app. */
export const desktop = null as Desktop | null;

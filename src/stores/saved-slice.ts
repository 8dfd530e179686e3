/**
 * Declares a slice of state that is kept on the device under a key of its own. Every slice is declared
 * at start-up, so one that Home does not need names its rules inside functions, and they load on use.
 */
import type { Reducer } from '@reduxjs/toolkit';

import type { SavedFormat } from '@/lib/saved/format';

export interface SavedSlice<State> extends SavedFormat<State> {
  reducer: Reducer<State>;
  /**
   * - `record`: the user's own data. The app does not open past an unreadable one.
   * - `sealed`: the user's data, encrypted. An unreadable one closes only its own screens.
   * - `local`: this device's state, or a copy of the server's. It is left out of backups, and
   *   starts afresh when it is damaged.
   */
  keeping: 'record' | 'sealed' | 'local';
  /** The names of the files in the media store that this state refers to. */
  mediaNames?: (state: State) => string[];
}

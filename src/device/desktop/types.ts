/** What a browser needs in order to behave as an installed app. */
export interface Desktop {
  /** Keeps the app for offline starts. `onRelease` is handed the way to switch to a newer one. */
  keepOffline(onRelease: (reload: () => void) => void): Promise<void>;
  /** Asks the browser not to clear the app's storage when space runs low, and says if it agreed. */
  keepStorage(): Promise<boolean>;
  /** The browser's own install prompt, while it offers one. */
  installer(): (() => Promise<void>) | null;
}

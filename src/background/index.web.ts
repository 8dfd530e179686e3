/** A browser runs nothing while the app is closed. */
export const workWhileClosed: typeof import('./index').workWhileClosed = null;

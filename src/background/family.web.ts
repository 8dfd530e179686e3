/** A browser runs nothing while the app is closed, so its first load leaves the task's code out. */
export const followWhileClosed: typeof import('./family').followWhileClosed = () => {};

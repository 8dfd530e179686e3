import type { BackgroundTasks } from './types';

/** A browser runs nothing for a page that is closed. */
export const backgroundTasks: BackgroundTasks | null = null;

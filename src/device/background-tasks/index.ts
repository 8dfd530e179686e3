import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks } from './types';

/** The least that Android allows. iOS takes it as a hint, and may wait for hours. */
const INTERVAL_MINUTES = 15;

export const backgroundTasks: BackgroundTasks | null = {
  repeat(name, job) {
    defineTask(name, async () =>
      (await job()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed
    );
    // A refusal must not stop the app from opening, and the next start asks again.
    registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES }).catch(() => {});
  },
};

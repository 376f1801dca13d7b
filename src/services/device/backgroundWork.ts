import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundWork } from './types';

const TASK_NAME = 'daily-rank-checks';
/** The system picks the moment, so it is asked often; an item is still checked only once a day. */
const MINUTES_BETWEEN_RUNS = 4 * 60;

export const backgroundWork: BackgroundWork = {
  define(work) {
    TaskManager.defineTask(TASK_NAME, () =>
      work().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  setEnabled: (enabled) =>
    enabled
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
};

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundRefresh } from './backgroundRefresh';

const TASK_NAME = 'refresh';
/** The shortest interval that Android's WorkManager accepts. */
const MIN_INTERVAL_MIN = 15;

export const phoneBackgroundRefresh: BackgroundRefresh = {
  schedule(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN });
  },
};

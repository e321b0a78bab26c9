import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { Logger } from './logger';

const TASK_NAME = 'daily-task';
const INTERVAL_MINUTES = 24 * 60;

/**
 * Asks the system to run `task` about once a day, which it may never do. Call this at module scope
 * of the entry file, because a headless launch mounts no component.
 */
export async function registerDailyTask(task: () => Promise<void>, logger: Logger): Promise<void> {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available) {
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(
      logger.logError,
    );
  }
}

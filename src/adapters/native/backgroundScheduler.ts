import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../../services/backgroundScheduler';

const TASK_NAME = 'forecast-refresh';
const MINIMUM_INTERVAL_MIN = 6 * 60;

/**
 * Must be called at module scope, because a background launch mounts no component.
 * `refreshForecast` resolves to true on success.
 */
export function defineBackgroundRefreshTask(refreshForecast: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await refreshForecast()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

export function createBackgroundScheduler(): BackgroundScheduler {
  return {
    // Both library calls do nothing when the task is already in the requested state.
    setRefreshEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN })
        : unregisterTaskAsync(TASK_NAME),
  };
}

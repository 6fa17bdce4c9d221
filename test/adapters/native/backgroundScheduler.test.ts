import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import {
  createBackgroundScheduler,
  defineBackgroundRefreshTask,
} from '../../../src/adapters/native/backgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineRefreshTask(isSuccess = true) {
  defineBackgroundRefreshTask(async () => isSuccess);
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  return { taskName, runTask: () => executor({} as TaskManagerTaskBody) };
}

test('enabling registers the defined task with a minimum interval of six hours', async () => {
  const { taskName } = defineRefreshTask();

  await createBackgroundScheduler().setRefreshEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 360 });
});

test('disabling unregisters the defined task', async () => {
  const { taskName } = defineRefreshTask();

  await createBackgroundScheduler().setRefreshEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('a successful refresh is reported to the system as a success', async () => {
  expect(await defineRefreshTask(true).runTask()).toBe(BackgroundTaskResult.Success);
});

test('a failed refresh is reported to the system as a failure', async () => {
  expect(await defineRefreshTask(false).runTask()).toBe(BackgroundTaskResult.Failed);
});

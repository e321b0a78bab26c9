import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerDailyTask } from '@/services/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  BackgroundTaskStatus: { Restricted: 'restricted', Available: 'available' },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(async () => {}),
}));

const logger = { logError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

test('the task is defined synchronously, as a headless launch requires', () => {
  registerDailyTask(jest.fn(), logger);

  expect(defineTask).toHaveBeenCalledTimes(1);
});

test.each([
  ['available', [['daily-task', { minimumInterval: 1440 }]]],
  ['restricted', []],
])('registration when background tasks are %s', async (status, expectedCalls) => {
  BackgroundTask.getStatusAsync.mockResolvedValueOnce(status);

  await registerDailyTask(jest.fn(), logger);

  expect(BackgroundTask.registerTaskAsync.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('injected failure'))],
])('the system receives the result %s', async (expectedResult, task) => {
  await registerDailyTask(task, logger);
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(expectedResult);
});

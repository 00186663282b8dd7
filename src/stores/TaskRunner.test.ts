import { TaskRunner } from './TaskRunner';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  [29, 0, 0],
  [30, 0.5, 1],
])(
  'after %i ms of work, publishes the ratio %d and sets %i timeouts',
  (workMs, expectedRatio, expectedTimeoutCount) => {
    const taskRunner = new TaskRunner();

    taskRunner.runTask('createBackup', (reportProgress) => {
      jest.advanceTimersByTime(workMs);
      return reportProgress(0.5);
    });

    expect(taskRunner.progressRatio).toBe(expectedRatio);
    expect(jest.getTimerCount()).toBe(expectedTimeoutCount);
  },
);

test('rejects a task during another', async () => {
  const taskRunner = new TaskRunner();
  taskRunner.runTask('restoreBackup', () => new Promise(() => {}));

  await expect(taskRunner.runTask('deleteAllData', jest.fn())).rejects.toThrow(
    'Cannot start deleteAllData during restoreBackup',
  );
});

test('has no current task after a failure', async () => {
  const taskRunner = new TaskRunner();

  await expect(
    taskRunner.runTask('createBackup', () => Promise.reject(new Error('Disk full'))),
  ).rejects.toThrow('Disk full');

  expect(taskRunner.currentTask).toBeNull();
});

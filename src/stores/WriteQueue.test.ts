import { WriteQueue } from './WriteQueue';

beforeEach(() => {
  jest.useFakeTimers();
});

test('retries a failed write until it succeeds', async () => {
  const writeQueue = new WriteQueue(jest.fn());
  const write = jest.fn().mockRejectedValueOnce(new Error('disk full'));

  writeQueue.enqueueWrite('run', write);
  await jest.runAllTimersAsync();

  expect(write).toHaveBeenCalledTimes(2);
});

test('executes other writes while one keeps failing', async () => {
  const writeQueue = new WriteQueue(jest.fn());
  const otherWrite = jest.fn();

  writeQueue.enqueueWrite('talk', jest.fn().mockRejectedValue(new Error('constraint failed')));
  writeQueue.enqueueWrite('run', otherWrite);
  await writeQueue.flushWrites();

  expect(otherWrite).toHaveBeenCalled();
});

test('replaces a pending write with the same key', async () => {
  const writeQueue = new WriteQueue(jest.fn());
  const writtenValues = [];

  writeQueue.enqueueWrite('run', async () => writtenValues.push('old'));
  writeQueue.enqueueWrite('run', async () => writtenValues.push('new'));
  await writeQueue.flushWrites();

  expect(writtenValues).toEqual(['new']);
});

test('executes a write that is enqueued while one with the same key is in progress', async () => {
  const writeQueue = new WriteQueue(jest.fn());
  const newWrite = jest.fn();

  writeQueue.enqueueWrite('run', async () => writeQueue.enqueueWrite('run', newWrite));
  await jest.runAllTimersAsync();

  expect(newWrite).toHaveBeenCalledTimes(1);
});

type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has resolved or rejected. */
export function createSerialQueue(): EnqueueTask {
  let previousResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousResult.then(task, task);
    previousResult = result;
    return result;
  };
}

/** `ratio` is from 0 to 1. Long work awaits each call, so that the listener can let the UI run. */
export type ReportProgress = (ratio: number) => Promise<void>;

/** Maps the progress of one phase to its range within the whole task. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startRatio: number,
  endRatio: number,
): ReportProgress {
  return (ratio) => reportProgress(startRatio + ratio * (endRatio - startRatio));
}

export function ignoreProgress(): Promise<void> {
  return Promise.resolve();
}

/** The app's state forbids a restore for now. No data has changed. */
export class BlockedTaskError extends Error {
  constructor(readonly reason: 'unfinishedRun' | 'failedWrites') {
    super(`Data task blocked: ${reason}`);
  }
}

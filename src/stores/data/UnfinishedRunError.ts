export class UnfinishedRunError extends Error {
  constructor() {
    super('Restore is blocked while a run is unfinished');
  }
}

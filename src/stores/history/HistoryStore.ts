export class HistoryStore {
  constructor(..._dependencies: unknown[]) {}
}

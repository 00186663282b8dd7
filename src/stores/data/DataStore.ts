export class DataStore {
  constructor(..._dependencies: unknown[]) {}
}

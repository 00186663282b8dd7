export function logErrorToConsole(operation: string, error: unknown): void {
  console.error(`${operation} failed:`, error);
}

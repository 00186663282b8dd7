import { DrizzleQueryError } from 'drizzle-orm';

export function logErrorToConsole(operation: string, error: unknown): void {
  // A DrizzleQueryError lists the bound values, which would put talk content in the system log.
  console.error(`${operation} failed:`, error instanceof DrizzleQueryError ? error.cause : error);
}

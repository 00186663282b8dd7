import type { Clock } from '../services/Clock';

/** Returns the wall time of `clock` in ISO 8601, in UTC. */
export function readTimestamp(clock: Clock): string {
  return new Date(clock.getReading().wallMs).toISOString();
}

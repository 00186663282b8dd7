import type { ClockReading } from './ClockReading';

const CLOCK_AGREEMENT_TOLERANCE_MS = 2000;

function isSameBoot(earlier: ClockReading, later: ClockReading): boolean {
  if (later.monotonicMs < earlier.monotonicMs) return false;
  if (earlier.bootId !== null && later.bootId !== null) return earlier.bootId === later.bootId;
  const wallIntervalMs = later.wallMs - earlier.wallMs;
  const monotonicIntervalMs = later.monotonicMs - earlier.monotonicMs;
  // After a reboot, the whole uptime lies inside the wall-clock interval.
  const isRebootPossible = later.monotonicMs <= wallIntervalMs;
  return !isRebootPossible || wallIntervalMs - monotonicIntervalMs < CLOCK_AGREEMENT_TOLERANCE_MS;
}

/** Measures between readings from different processes. Wall time is used only across a reboot. */
export function getIntervalMs(earlier: ClockReading, later: ClockReading): number {
  return isSameBoot(earlier, later)
    ? later.monotonicMs - earlier.monotonicMs
    : Math.max(later.wallMs - earlier.wallMs, later.monotonicMs);
}

/** A slower `pong` has waited in a queue, so its delay is not half the round trip. */
export const MAX_ROUND_TRIP_MS = 2000;

/** Returns the present value of a time that the peer read when it answered a `ping`. */
export function estimatePeerTimeMs(reportedMs: number, roundTripMs: number): number {
  return reportedMs + Math.floor(roundTripMs / 2);
}

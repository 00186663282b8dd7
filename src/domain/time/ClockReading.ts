export type ClockReading = {
  /** Counts through device sleep and restarts at a reboot. It must never leave the device. */
  monotonicMs: number;
  /** Milliseconds since the Unix epoch. It jumps when the user or the network sets the clock. */
  wallMs: number;
  /** Changes at each reboot; `null` where the platform does not provide one. */
  bootId: string | null;
};

import type { ClockReading } from '../../src/domain/time/ClockReading';
import type { Clock } from '../../src/services/Clock';

/** Follows `Date.now()`, so fake timers advance it. The methods move it without firing timers. */
export class FakeClock implements Clock {
  /** iOS may provide no boot id. */
  hasBootId = true;

  private monotonicOffsetMs = 0;
  private wallOffsetMs = 0;
  private bootCount = 1;

  getReading(): ClockReading {
    const nowMs = Date.now();
    return {
      monotonicMs: nowMs + this.monotonicOffsetMs,
      wallMs: nowMs + this.wallOffsetMs,
      bootId: this.hasBootId ? `boot-${this.bootCount}` : null,
    };
  }

  simulateSleep(durationMs: number): void {
    this.monotonicOffsetMs += durationMs;
    this.wallOffsetMs += durationMs;
  }

  shiftWallTime(deltaMs: number): void {
    this.wallOffsetMs += deltaMs;
  }

  simulateReboot(downtimeMs: number): void {
    this.bootCount += 1;
    this.monotonicOffsetMs = -Date.now();
    this.wallOffsetMs += downtimeMs;
  }
}

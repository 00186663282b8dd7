import type { ClockReading } from '../domain/time/ClockReading';

export interface Clock {
  getReading(): ClockReading;
}

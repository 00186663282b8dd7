import type { Clock } from '../services/Clock';
import { deviceModule } from './deviceModule';

export function createDeviceClock(): Clock {
  const bootId = deviceModule.getBootId();
  return {
    // performance.now() stops during device sleep, so monotonicMs uses the native clock.
    getReading: () => ({ monotonicMs: deviceModule.getMonotonicMs(), wallMs: Date.now(), bootId }),
  };
}

import { useEffect, useState } from 'react';
import { floorToMinute, MINUTE_MS } from '../domain/time/floorToMinute';
import { useServices } from './ServicesContext';

/** Returns the start of the current wall-clock minute. It updates only in the foreground. */
export function useWallMinute(): number {
  const { clock, lifecycle } = useServices();
  const [wallMs, setWallMs] = useState(() => clock.getReading().wallMs);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function updateTime(): void {
      clearTimeout(timeout);
      if (!lifecycle.isInForeground()) return;
      const currentWallMs = clock.getReading().wallMs;
      setWallMs(currentWallMs);
      timeout = setTimeout(updateTime, MINUTE_MS - (currentWallMs % MINUTE_MS));
    }
    updateTime();
    const removeListener = lifecycle.addListener(updateTime);
    return () => {
      removeListener();
      clearTimeout(timeout);
    };
  }, [clock, lifecycle]);

  return floorToMinute(wallMs);
}

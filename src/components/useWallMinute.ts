import { useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

const MINUTE_MS = 60_000;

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

  return wallMs - (wallMs % MINUTE_MS);
}

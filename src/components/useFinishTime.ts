import dayjs from 'dayjs';
import { useState } from 'react';
import { resolveFinishTime, type FinishTimeResult } from '../domain/run/resolveFinishTime';
import type { TimeOfDay } from '../domain/time/TimeOfDay';
import { useWallMinute } from './useWallMinute';

export type FinishTime = {
  timeOfDay: TimeOfDay;
  setTimeOfDay: (timeOfDay: TimeOfDay) => void;
  /** Measured from the start of the current minute. */
  result: FinishTimeResult;
};

/** The state of a `FinishTimeField`, initially the first minute after `initialDurationSec`. */
export function useFinishTime(initialDurationSec: number): FinishTime {
  const wallMs = useWallMinute();
  const [timeOfDay, setTimeOfDay] = useState(() => {
    const initialTime = dayjs(wallMs).add(Math.ceil(initialDurationSec / 60) + 1, 'minute');
    return { hour: initialTime.hour(), minute: initialTime.minute() };
  });
  return { timeOfDay, setTimeOfDay, result: resolveFinishTime(timeOfDay, wallMs) };
}

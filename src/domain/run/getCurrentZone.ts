import { getElement } from '../getElement';
import type { RunZone } from './RunPlan';

export function getCurrentZone(zones: readonly RunZone[], remainingMs: number): RunZone {
  return zones.findLast((zone) => remainingMs <= zone.remainingSec * 1000) ?? getElement(zones, 0);
}

import { getElement } from '../getElement';
import type { ZoneHapticPattern } from '../talk/Talk';
import { getHandoffSection, HANDOFF_NOTICE_SEC } from './getHandoffSection';
import type { RunProgress } from './getRunProgress';
import { getSectionEndSec } from './getSectionEndSec';
import type { RunPlan } from './RunPlan';

export type HapticPattern = ZoneHapticPattern | 'sectionEnd' | 'handoff' | 'timeUp';

export type RunSignal = {
  /** Identifies the signal while its time moves. */
  key: string;
  kind: 'zone' | 'sectionEnd' | 'handoff' | 'timeUp';
  elapsedSec: number;
  hapticPattern: HapticPattern;
};

function createSignal(
  kind: Exclude<RunSignal['kind'], 'zone'>,
  keySuffix: string | number,
  elapsedSec: number,
): RunSignal {
  return { key: `${kind}:${keySuffix}`, kind, elapsedSec, hapticPattern: kind };
}

/** Time up repeats each minute; this returns the current repetition and the next. */
function getTimeUpSignals({ remainingMs, targetSec }: RunProgress): RunSignal[] {
  const overrunMinutes = Math.max(0, Math.floor(-remainingMs / 60_000));
  return [overrunMinutes, overrunMinutes + 1].map((minute) =>
    createSignal('timeUp', minute, targetSec + minute * 60),
  );
}

function getZoneSignals(runPlan: RunPlan, targetSec: number): RunSignal[] {
  const signals = runPlan.zones.map((zone, index): RunSignal => ({
    key: `zone:${index}`,
    kind: 'zone',
    elapsedSec: targetSec - zone.remainingSec,
    hapticPattern: zone.hapticPattern,
  }));
  return signals.slice(1).reverse();
}

function getHandoffSignals(progress: RunProgress): RunSignal[] {
  if (!getHandoffSection(progress)) return [];
  const section = getElement(progress.sections, progress.sectionIndex);
  // A section shorter than the notice signals the handoff one second after it starts.
  const noticeSec = Math.min(HANDOFF_NOTICE_SEC, section.plannedSec - 1);
  return [createSignal('handoff', section.id, getSectionEndSec(progress) - noticeSec)];
}

/** Returns the past and future signals of the talk and the current section, by precedence. */
export function getRunSignals(runPlan: RunPlan, progress: RunProgress): RunSignal[] {
  if (progress.state === 'ended') return [];
  const section = getElement(progress.sections, progress.sectionIndex);
  return [
    ...getTimeUpSignals(progress),
    ...getHandoffSignals(progress),
    ...getZoneSignals(runPlan, progress.targetSec),
    createSignal('sectionEnd', section.id, getSectionEndSec(progress)),
  ];
}

import { floorToSeconds } from '../time/floorToSeconds';
import { RECOVERY_THRESHOLD_MS } from './createRecoveryPlan';
import { getEffectiveEvents } from './getEffectiveEvents';
import { getRunProgress, type RunProgress } from './getRunProgress';
import type { Run } from './Run';

/** Returns the lowest overrun since the last recovery decision. It falls only at an event. */
export function getAcknowledgedOverrunSec({ plan, events, recoveryPlans }: Run): number {
  const decision = recoveryPlans.at(-1);
  if (!decision) return 0;
  const effectiveEvents = getEffectiveEvents(events);
  const laterOverrunsSec = effectiveEvents.flatMap(({ atMs }, index) => {
    if (atMs < decision.createdAtMs) return [];
    const progress = getRunProgress(plan, effectiveEvents.slice(0, index + 1), atMs);
    return floorToSeconds(progress.projectedOverrunMs);
  });
  return Math.min(decision.remainingOverrunSec, ...laterOverrunsSec);
}

/** After a decision, recovery is offered again only once the overrun has grown by the threshold. */
export function shouldOfferRecovery(
  progress: RunProgress,
  acknowledgedOverrunSec: number,
): boolean {
  const hasUpcomingSection = progress.sectionIndex < progress.sections.length - 1;
  const displayedOverrunMs = floorToSeconds(progress.projectedOverrunMs) * 1000;
  return (
    hasUpcomingSection &&
    displayedOverrunMs > RECOVERY_THRESHOLD_MS &&
    displayedOverrunMs >= acknowledgedOverrunSec * 1000 + RECOVERY_THRESHOLD_MS
  );
}

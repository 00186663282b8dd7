import { floorToSeconds } from '../time/floorToSeconds';
import { RECOVERY_THRESHOLD_MS } from './createRecoveryPlan';
import type { RunProgress } from './getRunProgress';
import type { RecoveryDecision } from './Run';

/** After a decision, recovery is offered again only once the overrun has grown by the threshold. */
export function shouldOfferRecovery(
  progress: RunProgress,
  decisions: readonly RecoveryDecision[],
): boolean {
  const hasUpcomingSection = progress.sectionIndex < progress.sections.length - 1;
  const acknowledgedOverrunMs = (decisions.at(-1)?.remainingOverrunSec ?? 0) * 1000;
  const displayedOverrunMs = floorToSeconds(progress.projectedOverrunMs) * 1000;
  return (
    hasUpcomingSection &&
    displayedOverrunMs > RECOVERY_THRESHOLD_MS &&
    displayedOverrunMs >= acknowledgedOverrunMs + RECOVERY_THRESHOLD_MS
  );
}

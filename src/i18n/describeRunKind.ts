import type { TFunction } from 'i18next';
import type { Run } from '../domain/run/Run';

/** Returns "Live", "Rehearsal" or "Partial rehearsal". */
export function describeRunKind(t: TFunction, run: Pick<Run, 'mode' | 'isPartial'>): string {
  return t(run.isPartial ? 'results.outcomes.partial' : `common.modes.${run.mode}`);
}

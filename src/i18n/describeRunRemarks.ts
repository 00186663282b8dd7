import type { TFunction } from 'i18next';
import { getRunOutcome } from '../domain/results/getRunOutcome';
import type { RunResult } from '../domain/results/getRunResult';
import { PREFLIGHT_CHECKS, type Run } from '../domain/run/Run';
import { formatDuration } from '../domain/time/formatDuration';
import { joinDetails } from './joinDetails';

/** Returns one sentence for each circumstance that affects how `result` is to be read. */
export function describeRunRemarks(t: TFunction, run: Run, result: RunResult): string[] {
  const outcome = getRunOutcome(result);
  const failedChecks = PREFLIGHT_CHECKS.filter((check) => run.preflight?.[check] === false);
  const hasUnreachedSection = result.sections.some(({ status }) => status === 'notReached');
  return [
    outcome === 'abandoned' && t('results.remarks.abandoned'),
    outcome === 'endedEarly' && hasUnreachedSection && t('results.remarks.unreachedSections'),
    outcome === 'partial' && t('preflight.partialNote'),
    result.targetSec !== run.plan.targetSec &&
      t('results.remarks.targetChanged', {
        from: formatDuration(run.plan.targetSec),
        to: formatDuration(result.targetSec),
      }),
    result.sections.some(({ status }) => status === 'automatic') && t('results.remarks.automatic'),
    run.source === 'watch' && t('results.remarks.watch'),
    failedChecks.length > 0 &&
      t('results.remarks.failedChecks', {
        checks: joinDetails(failedChecks.map((check) => t(`preflight.checks.${check}.label`))),
      }),
  ].filter((remark) => remark !== false);
}

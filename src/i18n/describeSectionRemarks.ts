import type { TFunction } from 'i18next';
import type { SectionResult } from '../domain/results/getRunResult';
import { formatDuration } from '../domain/time/formatDuration';
import { joinDetails } from './joinDetails';

/** Returns, for example, "Skipped · Cut to 1:30"; an empty string for an ordinary section. */
export function describeSectionRemarks(t: TFunction, { status, cutToSec }: SectionResult): string {
  return joinDetails([
    status !== 'measured' && t(`results.statuses.${status}`),
    cutToSec !== null && t('results.cutTo', { duration: formatDuration(cutToSec) }),
  ]);
}

import type { SectionResult } from './getRunResult';

/** Only a presented section has a meaningful `deltaSec`. */
export function isSectionPresented({ status }: SectionResult): boolean {
  return status !== 'skipped' && status !== 'notReached';
}

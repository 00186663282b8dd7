import { sumBy } from '../sumBy';
import type { SectionResult } from './getRunResult';
import { isSectionPresented } from './isSectionPresented';

export type SpeakerTotal = {
  speaker: string;
  plannedSec: number;
  actualSec: number;
  /** Shares of the time of all sections, in whole percent. */
  plannedPct: number;
  actualPct: number;
  /** True if every section of the speaker is `measured`. */
  isMeasured: boolean;
};

/** A section that was not presented adds no planned time, which would read as time saved. */
function sumTimes(sections: readonly SectionResult[]): { plannedSec: number; actualSec: number } {
  return {
    plannedSec: sumBy(sections.filter(isSectionPresented), ({ section }) => section.plannedSec),
    actualSec: sumBy(sections, ({ actualSec }) => actualSec),
  };
}

function getSharePct(partSec: number, totalSec: number): number {
  return totalSec === 0 ? 0 : Math.round((100 * partSec) / totalSec);
}

/** Returns the totals in the order in which the speakers first appear. */
export function getSpeakerTotals(sections: readonly SectionResult[]): SpeakerTotal[] {
  const runTimes = sumTimes(sections);
  const speakers = new Set(sections.flatMap(({ section }) => section.speaker ?? []));
  return [...speakers].map((speaker) => {
    const speakerSections = sections.filter(({ section }) => section.speaker === speaker);
    const { plannedSec, actualSec } = sumTimes(speakerSections);
    return {
      speaker,
      plannedSec,
      actualSec,
      plannedPct: getSharePct(plannedSec, runTimes.plannedSec),
      actualPct: getSharePct(actualSec, runTimes.actualSec),
      isMeasured: speakerSections.every(({ status }) => status === 'measured'),
    };
  });
}

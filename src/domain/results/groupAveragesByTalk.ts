import type { Talk } from '../talk/Talk';
import type { SectionAverage } from './RunStatistics';

export type TalkAverages = Pick<Talk, 'id' | 'title'> & {
  sections: (SectionAverage & { name: string })[];
  /** The largest absolute `averageDeltaSec`, and at least 1; the scale of the talk's bars. */
  maxDeviationSec: number;
};

/** Returns the most recently updated talk first. Deleted sections are left out. */
export function groupAveragesByTalk(
  sectionAverages: readonly SectionAverage[],
  talks: readonly Talk[],
): TalkAverages[] {
  return [...talks]
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .map((talk) => {
      const averages = sectionAverages.filter(({ talkId }) => talkId === talk.id);
      const sections = talk.sections.flatMap(({ id, name }) => {
        const average = averages.find(({ sectionId }) => sectionId === id);
        return average ? { ...average, name } : [];
      });
      const deviationsSec = sections.map(({ averageDeltaSec }) => Math.abs(averageDeltaSec));
      const maxDeviationSec = Math.max(1, ...deviationsSec);
      return { id: talk.id, title: talk.title, sections, maxDeviationSec };
    })
    .filter(({ sections }) => sections.length > 0);
}

import type { Talk } from '../talk/Talk';
import type { SectionAverage } from './RunStatistics';

/** Keeps a difference of a few seconds from filling a bar. */
const MIN_SCALE_SEC = 30;

export type TalkAverages = Pick<Talk, 'id' | 'title'> & {
  sections: (SectionAverage & { name: string })[];
  /** The absolute `averageDeltaSec` that fills a bar. */
  scaleSec: number;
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
      const scaleSec = Math.max(MIN_SCALE_SEC, ...deviationsSec);
      return { id: talk.id, title: talk.title, sections, scaleSec };
    })
    .filter(({ sections }) => sections.length > 0);
}

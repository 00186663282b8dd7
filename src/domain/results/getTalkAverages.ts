import type { Talk } from '../talk/Talk';
import type { SectionAverage } from './RunStatistics';

/** Keeps a difference of a few seconds from filling a bar. */
const MIN_SCALE_SEC = 30;

export type TalkAverages = Pick<Talk, 'id' | 'title'> & {
  sections: (SectionAverage & { name: string })[];
  /** The absolute `averageDeltaSec` that fills a bar. */
  scaleSec: number;
};

/** Names and orders `averages` by the current sections of `talk`, which omits deleted ones. */
export function getTalkAverages(talk: Talk, averages: readonly SectionAverage[]): TalkAverages {
  const sections = talk.sections.flatMap(({ id, name }) => {
    const average = averages.find(({ sectionId }) => sectionId === id);
    return average ? { ...average, name } : [];
  });
  const deviationsSec = sections.map(({ averageDeltaSec }) => Math.abs(averageDeltaSec));
  const scaleSec = Math.max(MIN_SCALE_SEC, ...deviationsSec);
  return { id: talk.id, title: talk.title, sections, scaleSec };
}

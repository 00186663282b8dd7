/** The figures cover ended runs of a whole talk that reached `MIN_TARGET_RATIO` of their target. */
export type RunTotals = {
  runCount: number;
  /** `null` if `runCount` is 0. */
  averageDeltaSec: number | null;
  liveRunCount: number;
  /** The live runs that did not exceed their final target. */
  onTimeRunCount: number;
};

export type TrendPoint = { startedAt: string; deltaSec: number };

/** Covers the section's measured times in ended runs, partial rehearsals included. */
export type SectionAverage = {
  sectionId: string;
  averageDeltaSec: number;
  runCount: number;
};

export type RunStatistics = {
  totals: RunTotals;
  /** The newest runs of `totals`, oldest first. */
  trend: TrendPoint[];
};

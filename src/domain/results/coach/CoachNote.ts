export type TotalNote = {
  kind: 'overTarget' | 'slightlyOverTarget' | 'onTarget' | 'underTarget';
  durationSec: number;
  targetSec: number;
};

/** The pattern held in `matchCount` of the last `runCount` samples. */
type Frequency = { matchCount: number; runCount: number };

type SectionReference = { sectionId: string; sectionName: string; plannedSec: number };

export type SectionNote = SectionReference &
  (
    | { kind: 'sectionOver' | 'sectionUnder'; actualSec: number }
    | ({ kind: 'runsLong' | 'runsShort' | 'rushedEnding'; medianSec: number } & Frequency)
    | { kind: 'varies'; minSec: number; maxSec: number; runCount: number }
  );

export type CoachNote =
  | TotalNote
  | SectionNote
  | { kind: 'endedEarly'; reachedCount: number; sectionCount: number }
  | ({ kind: 'finishesEarly'; medianSec: number; targetSec: number } & Frequency)
  | { kind: 'converging' | 'diverging'; fromSec: number; toSec: number; runCount: number }
  | { kind: 'speakerShare'; speaker: string; actualPct: number; plannedPct: number };

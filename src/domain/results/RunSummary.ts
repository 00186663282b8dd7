import type { Run } from '../run/Run';
import type { RunOutcome } from './getRunOutcome';

export type ResultTotals = { outcome: RunOutcome; durationSec: number; targetSec: number };

/** The fields of a run that lists show; they are read without parsing its plan or events. */
export type RunSummary = Pick<
  Run,
  'id' | 'talkId' | 'mode' | 'source' | 'isPartial' | 'startedAt'
> &
  ResultTotals & { title: string };

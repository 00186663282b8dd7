import type { Run } from '../run/Run';
import type { RunResult } from './getRunResult';

/** The fields of a run that lists show; they are read without parsing its plan or events. */
export type RunSummary = Pick<
  Run,
  'id' | 'talkId' | 'mode' | 'source' | 'isPartial' | 'startedAt'
> &
  Pick<RunResult, 'state' | 'durationSec' | 'targetSec'> & { title: string };

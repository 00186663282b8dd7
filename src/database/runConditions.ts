import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { RunFilter } from '../domain/results/RunFilter';
import type { Run } from '../domain/run/Run';
import { runs } from './schema';

/** The order of the indexes `runs_by_start` and `runs_by_talk`, reversed. */
export const NEWEST_FIRST = [desc(runs.startedAt), desc(runs.id)];

export const IS_ENDED = eq(runs.state, 'ended');

// SQLite uses the partial index `unfinished_runs` only for these literals, not for parameters.
export const IS_UNFINISHED = sql`${runs.state} IN ('running', 'paused')`;

export function createFilterCondition({ talkId, mode }: RunFilter): SQL | undefined {
  return and(
    talkId === null ? undefined : eq(runs.talkId, talkId),
    mode === null ? undefined : eq(runs.mode, mode),
  );
}

/** Matches the runs that follow `run` in `NEWEST_FIRST` order. */
export function createOlderCondition(run: Pick<Run, 'id' | 'startedAt'>): SQL {
  return sql`(${runs.startedAt}, ${runs.id}) < (${run.startedAt}, ${run.id})`;
}

import { and, count, not, type SQL } from 'drizzle-orm';
import { getElement } from '../domain/getElement';
import type { RunFilter } from '../domain/results/RunFilter';
import type { RunSummary } from '../domain/results/RunSummary';
import type { Run } from '../domain/run/Run';
import type { Database } from './openDatabase';
import {
  createFilterCondition,
  createOlderCondition,
  IS_ENDED,
  NEWEST_FIRST,
} from './runConditions';
import { IS_UNFINISHED, RUN_COLUMNS } from './RunRepository';
import { runs } from './schema';

const SUMMARY_COLUMNS = {
  id: runs.id,
  talkId: runs.talkId,
  mode: runs.mode,
  source: runs.source,
  isPartial: runs.isPartial,
  startedAt: runs.startedAt,
  title: runs.title,
  outcome: runs.outcome,
  durationSec: runs.durationSec,
  targetSec: runs.targetSec,
};

/** At most `limit` runs that are older than `before`; without `before`, the newest. */
type RunPage = { limit: number; before?: Run };

function createResultCondition(filter: RunFilter): SQL | undefined {
  return and(createFilterCondition(filter), not(IS_UNFINISHED));
}

/** Reads results, which are the ended and the abandoned runs. Every list is newest first. */
export class HistoryRepository {
  constructor(private readonly database: Database) {}

  // A single count with a condition on `state` would read every row. These two use indexes.
  async countResults(filter: RunFilter): Promise<number> {
    const condition = createFilterCondition(filter);
    const [runCount, unfinishedCount] = await Promise.all([
      this.countRuns(condition),
      this.countRuns(and(condition, IS_UNFINISHED)),
    ]);
    return runCount - unfinishedCount;
  }

  async loadSummaries(filter: RunFilter, limit: number, offset = 0): Promise<RunSummary[]> {
    return this.database
      .select(SUMMARY_COLUMNS)
      .from(runs)
      .where(createResultCondition(filter))
      .orderBy(...NEWEST_FIRST)
      .limit(limit)
      .offset(offset);
  }

  loadResultRuns(filter: RunFilter, page: RunPage): Promise<Run[]> {
    return this.loadRuns(createResultCondition(filter), page);
  }

  loadEndedRuns(talkId: string, page: RunPage): Promise<Run[]> {
    return this.loadRuns(and(createFilterCondition({ talkId, mode: null }), IS_ENDED), page);
  }

  private async countRuns(condition: SQL | undefined): Promise<number> {
    const rows = await this.database.select({ runCount: count() }).from(runs).where(condition);
    return getElement(rows, 0).runCount;
  }

  private async loadRuns(condition: SQL | undefined, { limit, before }: RunPage): Promise<Run[]> {
    return this.database
      .select(RUN_COLUMNS)
      .from(runs)
      .where(and(condition, before && createOlderCondition(before)))
      .orderBy(...NEWEST_FIRST)
      .limit(limit);
  }
}

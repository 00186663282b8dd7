import { and, not, type SQL } from 'drizzle-orm';
import type { RunFilter } from '../domain/results/RunFilter';
import type { RunSummary } from '../domain/results/RunSummary';
import type { Run } from '../domain/run/Run';
import { countRuns } from './countRuns';
import type { Database } from './openDatabase';
import { RUN_COLUMNS, SUMMARY_COLUMNS } from './runColumns';
import {
  createFilterCondition,
  createOlderCondition,
  IS_ENDED,
  IS_UNFINISHED,
  NEWEST_FIRST,
} from './runConditions';
import { runs } from './schema';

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
      countRuns(this.database, condition),
      countRuns(this.database, and(condition, IS_UNFINISHED)),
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

  private async loadRuns(condition: SQL | undefined, { limit, before }: RunPage): Promise<Run[]> {
    return this.database
      .select(RUN_COLUMNS)
      .from(runs)
      .where(and(condition, before && createOlderCondition(before)))
      .orderBy(...NEWEST_FIRST)
      .limit(limit);
  }
}

import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import { getElement } from '../domain/getElement';
import { MIN_TARGET_SHARE } from '../domain/results/getRunOutcome';
import type { RunFilter } from '../domain/results/RunFilter';
import type {
  RunStatistics,
  RunTotals,
  SectionAverage,
  TrendPoint,
} from '../domain/results/RunStatistics';
import type { Database } from './openDatabase';
import { createFilterCondition, IS_ENDED, NEWEST_FIRST } from './runConditions';
import { runs } from './schema';

const TREND_RUN_COUNT = 30;

const DELTA_SEC = sql<number>`${runs.durationSec} - ${runs.targetSec}`;
const IS_LIVE = eq(runs.mode, 'live');
const COUNTS_TOWARD_TOTALS = and(
  IS_ENDED,
  eq(runs.isPartial, false),
  sql`${runs.durationSec} >= ${runs.targetSec} * ${MIN_TARGET_SHARE}`,
);

/** Aggregates the derived columns of `runs`, and reads no plan or event. */
export class StatisticsRepository {
  constructor(private readonly database: Database) {}

  async loadStatistics(filter: RunFilter): Promise<RunStatistics> {
    const [totals, trend, sectionAverages] = await Promise.all([
      this.loadTotals(filter),
      this.loadTrend(filter),
      this.loadSectionAverages(filter),
    ]);
    return { totals, trend, sectionAverages };
  }

  private async loadTotals(filter: RunFilter): Promise<RunTotals> {
    const rows = await this.database
      .select({
        runCount: count(),
        averageDeltaSec: sql<number | null>`round(avg(${DELTA_SEC}))`,
        liveRunCount: sql<number>`count(*) FILTER (WHERE ${IS_LIVE})`,
        onTimeRunCount: sql<number>`count(*) FILTER (WHERE ${IS_LIVE} AND ${DELTA_SEC} <= 0)`,
      })
      .from(runs)
      .where(and(createFilterCondition(filter), COUNTS_TOWARD_TOTALS));
    return getElement(rows, 0);
  }

  private async loadTrend(filter: RunFilter): Promise<TrendPoint[]> {
    const points = await this.database
      .select({ startedAt: runs.startedAt, deltaSec: DELTA_SEC })
      .from(runs)
      .where(and(createFilterCondition(filter), COUNTS_TOWARD_TOTALS))
      .orderBy(...NEWEST_FIRST)
      .limit(TREND_RUN_COUNT);
    return points.reverse();
  }

  private async loadSectionAverages(filter: RunFilter): Promise<SectionAverage[]> {
    return this.database
      .select({
        talkId: sql<string>`${runs.talkId}`,
        sectionId: sql<string>`delta.key`,
        averageDeltaSec: sql<number>`round(avg(delta.value))`,
        runCount: count(),
      })
      .from(runs)
      .crossJoin(sql`json_each(${runs.sectionDeltas}) AS delta`)
      .where(and(createFilterCondition(filter), IS_ENDED, isNotNull(runs.talkId)))
      .groupBy(runs.talkId, sql`delta.key`);
  }
}

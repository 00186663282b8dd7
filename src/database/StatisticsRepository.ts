import { and, count, eq, sql } from 'drizzle-orm';
import { getElement } from '../domain/getElement';
import { MIN_TARGET_RATIO } from '../domain/results/getRunOutcome';
import { getTalkAverages, type TalkAverages } from '../domain/results/getTalkAverages';
import type { RunFilter } from '../domain/results/RunFilter';
import type {
  RunStatistics,
  RunTotals,
  SectionAverage,
  TrendPoint,
} from '../domain/results/RunStatistics';
import type { Talk } from '../domain/talk/Talk';
import type { Database } from './openDatabase';
import { createFilterCondition, IS_ENDED, NEWEST_FIRST } from './runConditions';
import { runs } from './schema';

const TREND_RUN_COUNT = 30;

const DELTA_SEC = sql<number>`${runs.durationSec} - ${runs.targetSec}`;
const IS_LIVE = eq(runs.mode, 'live');
const COUNTS_TOWARD_TOTALS = and(
  IS_ENDED,
  eq(runs.isPartial, false),
  sql`${runs.durationSec} >= ${runs.targetSec} * ${MIN_TARGET_RATIO}`,
);

/** Aggregates the derived columns of `runs`, and reads no plan or event. */
export class StatisticsRepository {
  constructor(private readonly database: Database) {}

  async loadStatistics(filter: RunFilter): Promise<RunStatistics> {
    const [totals, trend] = await Promise.all([this.loadTotals(filter), this.loadTrend(filter)]);
    return { totals, trend };
  }

  /** Covers those of `talks` that have measured times, the most recently updated first. */
  async loadTalkAverages(filter: RunFilter, talks: readonly Talk[]): Promise<TalkAverages[]> {
    const selectedTalks = talks
      .filter(({ id }) => filter.talkId === null || id === filter.talkId)
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
    const talkAverages = [];
    // One query per talk takes half the time of one query that also groups by talk.
    for (const talk of selectedTalks) {
      const sectionAverages = await this.loadSectionAverages({ ...filter, talkId: talk.id });
      talkAverages.push(getTalkAverages(talk, sectionAverages));
    }
    return talkAverages.filter(({ sections }) => sections.length > 0);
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
        sectionId: sql<string>`delta.key`,
        averageDeltaSec: sql<number>`round(avg(delta.value))`,
        runCount: count(),
      })
      .from(runs)
      .crossJoin(sql`json_each(${runs.sectionDeltas}) AS delta`)
      .where(and(createFilterCondition(filter), IS_ENDED))
      .groupBy(sql`delta.key`);
  }
}

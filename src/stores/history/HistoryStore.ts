import { HistoryRepository } from '../../database/HistoryRepository';
import type { Database } from '../../database/openDatabase';
import { StatisticsRepository } from '../../database/StatisticsRepository';
import { hasFeature, TIER_LIMITS, type Tier } from '../../domain/entitlement/tierRules';
import type { CoachNote } from '../../domain/results/coach/CoachNote';
import { getBasicCoachNotes } from '../../domain/results/coach/getCoachNotes';
import { getRunResult, type RunResult } from '../../domain/results/getRunResult';
import type { TalkAverages } from '../../domain/results/getTalkAverages';
import { RECENT_RESULT_COUNT } from '../../domain/results/resultSamples';
import { EMPTY_RUN_FILTER, type RunFilter } from '../../domain/results/RunFilter';
import type { RunStatistics } from '../../domain/results/RunStatistics';
import type { Run } from '../../domain/run/Run';
import type { Services } from '../../services/Services';
import type { AsyncQuery } from '../AsyncQuery';
import type { CoreStores } from '../CoreStores';
import { loadFullCoachNotes } from './loadFullCoachNotes';
import { PagedSummaries } from './PagedSummaries';
import { ReportExporter } from './ReportExporter';

/** Creates the queries and exporters of the screens that read several results. */
export class HistoryStore {
  private readonly historyRepository: HistoryRepository;
  private readonly statisticsRepository: StatisticsRepository;
  private readonly resultCountQuery: AsyncQuery<number>;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'files'>,
    database: Database,
    private readonly stores: CoreStores,
  ) {
    this.historyRepository = new HistoryRepository(database);
    this.statisticsRepository = new StatisticsRepository(database);
    this.resultCountQuery = stores.savedRunStore.createResultsQuery(() =>
      this.historyRepository.countResults(EMPTY_RUN_FILTER),
    );
  }

  /** The number of stored results that the tier does not list; 0 until it is loaded. */
  get hiddenResultCount(): number {
    const { maxVisibleResultCount } = TIER_LIMITS[this.stores.entitlementStore.tier];
    return Math.max(0, (this.resultCountQuery.value ?? 0) - maxVisibleResultCount);
  }

  /** The free tier ignores `filter`, which would reveal results beyond its limit. */
  createSummaryList(tier: Tier, filter: RunFilter): PagedSummaries {
    const { maxVisibleResultCount } = TIER_LIMITS[tier];
    const allowedFilter = hasFeature(tier, 'statistics') ? filter : EMPTY_RUN_FILTER;
    return new PagedSummaries(
      (limit, offset) =>
        this.stores.savedRunStore.createResultsQuery(() =>
          this.historyRepository.loadSummaries(allowedFilter, limit, offset),
        ),
      maxVisibleResultCount,
    );
  }

  createStatisticsQuery(filter: RunFilter): AsyncQuery<RunStatistics> {
    return this.stores.savedRunStore.createResultsQuery(() =>
      this.statisticsRepository.loadStatistics(filter),
    );
  }

  createTalkAveragesQuery(filter: RunFilter): AsyncQuery<TalkAverages[]> {
    return this.stores.savedRunStore.createResultsQuery(() =>
      this.statisticsRepository.loadTalkAverages(filter, this.stores.talkStore.talks),
    );
  }

  createCoachQuery(run: Run): AsyncQuery<CoachNote[]> {
    return this.stores.savedRunStore.createResultsQuery(async () =>
      this.stores.entitlementStore.hasFeature('fullCoach')
        ? loadFullCoachNotes(this.historyRepository, run)
        : getBasicCoachNotes(getRunResult(run)),
    );
  }

  /** Loads the newest ended runs of the talk, newest first. */
  createRecentResultsQuery(talkId: string): AsyncQuery<RunResult[]> {
    return this.stores.savedRunStore.createResultsQuery(async () => {
      const page = { limit: RECENT_RESULT_COUNT };
      return (await this.historyRepository.loadEndedRuns(talkId, page)).map(getRunResult);
    });
  }

  createReportExporter(): ReportExporter {
    return new ReportExporter(
      this.services,
      this.historyRepository,
      this.statisticsRepository,
      this.stores,
    );
  }
}

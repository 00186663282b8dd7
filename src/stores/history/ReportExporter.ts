import dayjs from 'dayjs';
import { action, makeObservable, observable } from 'mobx';
import type { HistoryRepository } from '../../database/HistoryRepository';
import type { StatisticsRepository } from '../../database/StatisticsRepository';
import { groupAveragesByTalk } from '../../domain/results/groupAveragesByTalk';
import type { RunFilter } from '../../domain/results/RunFilter';
import type { Run } from '../../domain/run/Run';
import { createFileName } from '../../domain/text/createFileName';
import { CsvFormatter } from '../../reports/CsvFormatter';
import { getCsvDelimiter } from '../../reports/getCsvDelimiter';
import { MAX_REPORT_RUN_COUNT, renderHistoryReport } from '../../reports/renderHistoryReport';
import { renderRunReport } from '../../reports/renderRunReport';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../CoreStores';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { loadFullCoachNotes } from './loadFullCoachNotes';

const CSV_PAGE_SIZE = 100;

export type ReportFormat = 'pdf' | 'csv';
export type ReportSubject = { kind: 'run'; run: Run } | { kind: 'history'; filter: RunFilter };

/** Writes a report and opens the share sheet with it. Each screen has its own exporter. */
export class ReportExporter {
  progressRatio: number | null = null;

  private isCancelled = false;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'files'>,
    private readonly historyRepository: HistoryRepository,
    private readonly statisticsRepository: StatisticsRepository,
    private readonly stores: Pick<CoreStores, 'localeStore' | 'talkStore'>,
  ) {
    makeObservable<this, 'setProgress'>(this, { progressRatio: observable, setProgress: action });
  }

  get isExporting(): boolean {
    return this.progressRatio !== null;
  }

  async exportReport(subject: ReportSubject, format: ReportFormat): Promise<void> {
    this.isCancelled = false;
    const fileName = createFileName(this.getFileTitle(subject), format);
    this.setProgress(0);
    try {
      await (format === 'csv'
        ? this.shareCsv(subject, fileName)
        : this.sharePdf(subject, fileName));
    } finally {
      this.setProgress(null);
    }
  }

  /** Keeps the share sheet of a running export from opening over another screen. */
  cancelExport(): void {
    this.isCancelled = true;
  }

  private setProgress(ratio: number | null): void {
    this.progressRatio = ratio;
  }

  private async shareCsv(subject: ReportSubject, fileName: string): Promise<void> {
    const { i18n, deviceLocale } = this.stores.localeStore;
    const formatter = new CsvFormatter(i18n.t, getCsvDelimiter(deviceLocale));
    const file = this.services.files.createExportFile(fileName, 'text/csv');
    const appendRuns = (runs: Run[]): void => file.appendText(formatter.formatRuns(runs));
    file.appendText(formatter.formatHeader());
    if (subject.kind === 'run') appendRuns([subject.run]);
    else await this.readRunPages(subject.filter, appendRuns);
    if (!this.isCancelled) await file.openShareSheet();
  }

  private async readRunPages(filter: RunFilter, handlePage: (runs: Run[]) => void): Promise<void> {
    const runCount = await this.historyRepository.countResults(filter);
    const loadPage = (before?: Run): Promise<Run[]> =>
      this.historyRepository.loadResultRuns(filter, { limit: CSV_PAGE_SIZE, before });
    let readCount = 0;
    let page = await loadPage();
    while (page.length > 0 && !this.isCancelled) {
      handlePage(page);
      readCount += page.length;
      this.setProgress(readCount / runCount);
      await yieldToEventLoop();
      page = await loadPage(page.at(-1));
    }
  }

  private async sharePdf(subject: ReportSubject, fileName: string): Promise<void> {
    const html = await (subject.kind === 'run'
      ? this.createRunHtml(subject.run)
      : this.createHistoryHtml(subject.filter));
    if (!this.isCancelled) await this.services.files.sharePdf(fileName, html);
  }

  private async createRunHtml(run: Run): Promise<string> {
    const coachNotes = await loadFullCoachNotes(this.historyRepository, run);
    return renderRunReport(this.stores.localeStore, run, coachNotes);
  }

  private async createHistoryHtml(filter: RunFilter): Promise<string> {
    const { localeStore, talkStore } = this.stores;
    const [{ totals, trend, sectionAverages }, summaries, resultCount] = await Promise.all([
      this.statisticsRepository.loadStatistics(filter),
      this.historyRepository.loadSummaries(filter, MAX_REPORT_RUN_COUNT),
      this.historyRepository.countResults(filter),
    ]);
    return renderHistoryReport(localeStore, {
      talkTitle: talkStore.findTalk(filter.talkId)?.title ?? null,
      mode: filter.mode,
      totals,
      trend,
      talkAverages: groupAveragesByTalk(sectionAverages, talkStore.talks),
      summaries,
      resultCount,
    });
  }

  private getFileTitle(subject: ReportSubject): string {
    if (subject.kind === 'run') {
      const { plan, startedAt } = subject.run;
      return `${plan.title} ${dayjs(startedAt).format('YYYY-MM-DD HH.mm')}`;
    }
    const { t } = this.stores.localeStore.i18n;
    return t('report.historyFileName', {
      title: this.stores.talkStore.findTalk(subject.filter.talkId)?.title ?? t('history.allTalks'),
      date: dayjs(this.services.clock.getReading().wallMs).format('YYYY-MM-DD'),
    });
  }
}

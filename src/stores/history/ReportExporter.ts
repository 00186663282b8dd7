import dayjs from 'dayjs';
import type { HistoryRepository } from '../../database/HistoryRepository';
import type { StatisticsRepository } from '../../database/StatisticsRepository';
import type { RunFilter } from '../../domain/results/RunFilter';
import type { Run } from '../../domain/run/Run';
import { createFileName } from '../../domain/text/createFileName';
import { CsvFormatter } from '../../reports/CsvFormatter';
import { getCsvDelimiter } from '../../reports/getCsvDelimiter';
import { MAX_REPORT_RUN_COUNT, renderHistoryReport } from '../../reports/renderHistoryReport';
import { renderRunReport } from '../../reports/renderRunReport';
import type { ExportFile } from '../../services/FileService';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../CoreStores';
import { TaskRunner } from '../TaskRunner';
import { loadFullCoachNotes } from './loadFullCoachNotes';

const CSV_PAGE_SIZE = 100;

export type ReportFormat = 'pdf' | 'csv';
export type ReportSubject = { kind: 'run'; run: Run } | { kind: 'history'; filter: RunFilter };

/** Writes a report and opens the share sheet with it. Each screen has its own exporter. */
export class ReportExporter {
  private readonly taskRunner = new TaskRunner<ReportFormat>();
  private isCancelled = false;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'files'>,
    private readonly historyRepository: HistoryRepository,
    private readonly statisticsRepository: StatisticsRepository,
    private readonly stores: Pick<CoreStores, 'localeStore' | 'talkStore'>,
  ) {}

  /** From 0 to 1 during long work, else `null`. */
  get progressRatio(): number | null {
    return this.taskRunner.currentTask ? this.taskRunner.progressRatio : null;
  }

  exportReport(subject: ReportSubject, format: ReportFormat): Promise<void> {
    this.isCancelled = false;
    const fileName = createFileName(this.getFileTitle(subject), format);
    return format === 'csv' ? this.shareCsv(subject, fileName) : this.sharePdf(subject, fileName);
  }

  /** Keeps the share sheet of a running export from opening over another screen. */
  cancelExport(): void {
    this.isCancelled = true;
  }

  private async shareCsv(subject: ReportSubject, fileName: string): Promise<void> {
    const { i18n, deviceLocale } = this.stores.localeStore;
    const formatter = new CsvFormatter(i18n.t, getCsvDelimiter(deviceLocale));
    const file = this.services.files.createExportFile(fileName, 'text/csv');
    file.appendText(formatter.formatHeader());
    if (subject.kind === 'run') file.appendText(formatter.formatRuns([subject.run]));
    else await this.appendHistory(file, formatter, subject.filter);
    if (!this.isCancelled) await file.openShareSheet();
  }

  private appendHistory(
    file: ExportFile,
    formatter: CsvFormatter,
    filter: RunFilter,
  ): Promise<void> {
    const loadPage = (before?: Run): Promise<Run[]> =>
      this.historyRepository.loadResultRuns(filter, { limit: CSV_PAGE_SIZE, before });
    return this.taskRunner.runTask('csv', async (reportProgress) => {
      const runCount = await this.historyRepository.countResults(filter);
      let writtenCount = 0;
      let page = await loadPage();
      while (page.length > 0 && !this.isCancelled) {
        file.appendText(formatter.formatRuns(page));
        writtenCount += page.length;
        await reportProgress(writtenCount / runCount);
        page = await loadPage(page.at(-1));
      }
    });
  }

  private sharePdf(subject: ReportSubject, fileName: string): Promise<void> {
    return this.taskRunner.runTask('pdf', async () => {
      const html = await (subject.kind === 'run'
        ? this.createRunHtml(subject.run)
        : this.createHistoryHtml(subject.filter));
      if (!this.isCancelled) await this.services.files.sharePdf(fileName, html);
    });
  }

  private async createRunHtml(run: Run): Promise<string> {
    const coachNotes = await loadFullCoachNotes(this.historyRepository, run);
    return renderRunReport(this.stores.localeStore, run, coachNotes);
  }

  private async createHistoryHtml(filter: RunFilter): Promise<string> {
    const { localeStore, talkStore } = this.stores;
    const [statistics, talkAverages, summaries, resultCount] = await Promise.all([
      this.statisticsRepository.loadStatistics(filter),
      this.statisticsRepository.loadTalkAverages(filter, talkStore.talks),
      this.historyRepository.loadSummaries(filter, MAX_REPORT_RUN_COUNT),
      this.historyRepository.countResults(filter),
    ]);
    return renderHistoryReport(localeStore, {
      talkTitle: talkStore.findTalk(filter.talkId)?.title ?? null,
      mode: filter.mode,
      ...statistics,
      talkAverages,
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

import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { getRunOutcome } from '../domain/results/getRunOutcome';
import { getRunResult } from '../domain/results/getRunResult';
import { isSectionPresented } from '../domain/results/isSectionPresented';
import type { Run } from '../domain/run/Run';

const UTF8_BOM = '\uFEFF';
const NEWLINE = '\r\n';

// Text that a spreadsheet would evaluate as a formula, or convert to a date (`1.2`, `3-4`), gets an
// apostrophe. Papa Parse's own pattern misses text that contains a line break.
const INTERPRETED_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^\d+([./:-]\d+)+$/;

const COLUMNS = [
  'startedAt',
  'talk',
  'mode',
  'source',
  'outcome',
  'targetSec',
  'durationSec',
  'deltaSec',
  'sectionNumber',
  'section',
  'speaker',
  'sectionStatus',
  'plannedSec',
  'cutToSec',
  'actualSec',
  'sectionDeltaSec',
] as const;

type Cell = string | number | null;
type Row = Record<(typeof COLUMNS)[number], Cell>;

/** Formats runs as CSV with one row per section. Each returned text ends in a line break. */
export class CsvFormatter {
  constructor(
    private readonly t: TFunction,
    private readonly delimiter: string,
  ) {}

  formatHeader(): string {
    return UTF8_BOM + this.formatLines([COLUMNS.map((column) => this.t(`report.csv.${column}`))]);
  }

  formatRuns(runs: readonly Run[]): string {
    return this.formatLines(
      this.createRows(runs).map((row) => COLUMNS.map((column) => row[column])),
    );
  }

  private createRows(runs: readonly Run[]): Row[] {
    // One `t` call per cell would take longer than the rest of the export.
    const modeLabels = this.t('common.modes', { returnObjects: true });
    const sourceLabels = this.t('results.sources', { returnObjects: true });
    const outcomeLabels = this.t('results.outcomes', { returnObjects: true });
    const statusLabels = this.t('results.statuses', { returnObjects: true });
    return runs.flatMap((run) => {
      const result = getRunResult(run);
      const startedAt = dayjs(run.startedAt).format('YYYY-MM-DD HH:mm:ss');
      const outcome = getRunOutcome(result);
      return result.sections.map((sectionResult, index) => {
        const { section, status, cutToSec, actualSec, deltaSec } = sectionResult;
        return {
          startedAt,
          talk: run.plan.title,
          mode: modeLabels[run.mode],
          source: sourceLabels[run.source],
          outcome: outcomeLabels[outcome],
          targetSec: result.targetSec,
          durationSec: result.durationSec,
          deltaSec: outcome === 'abandoned' ? null : result.deltaSec,
          sectionNumber: index + 1,
          section: section.name,
          speaker: section.speaker,
          sectionStatus: statusLabels[status],
          plannedSec: section.plannedSec,
          cutToSec,
          actualSec: status === 'notReached' ? null : actualSec,
          sectionDeltaSec: isSectionPresented(sectionResult) ? deltaSec : null,
        };
      });
    });
  }

  private formatLines(lines: Cell[][]): string {
    const { delimiter } = this;
    return (
      Papa.unparse(lines, { delimiter, newline: NEWLINE, escapeFormulae: INTERPRETED_TEXT }) +
      NEWLINE
    );
  }
}

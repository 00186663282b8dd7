import type { TFunction } from 'i18next';
import type { TalkAverages } from '../domain/results/getTalkAverages';
import { getTrendLayout } from '../domain/results/getTrendLayout';
import type { RunStatistics, TrendPoint } from '../domain/results/RunStatistics';
import type { RunSummary } from '../domain/results/RunSummary';
import type { RunMode } from '../domain/run/Run';
import { formatDuration } from '../domain/time/formatDuration';
import { describeOnTimeRate } from '../i18n/describeOnTimeRate';
import { describeRunKind } from '../i18n/describeRunKind';
import { describeTrend } from '../i18n/describeTrend';
import { joinDetails } from '../i18n/joinDetails';
import { renderHtml, type Html } from './renderHtml';
import type { ReportLocale } from './ReportLocale';
import {
  getBarClassName,
  renderDelta,
  renderDocument,
  renderFootnote,
  renderTable,
} from './reportParts';

// A phone lays out every page in memory before it writes the PDF, so the page count is bounded.
export const MAX_REPORT_RUN_COUNT = 500;
const MAX_REPORT_TALK_COUNT = 10;

type HistoryReport = RunStatistics & {
  /** `null` for all talks, and likewise for `mode`. */
  talkTitle: string | null;
  mode: RunMode | null;
  talkAverages: TalkAverages[];
  /** The newest `MAX_REPORT_RUN_COUNT` of the `resultCount` results. */
  summaries: RunSummary[];
  resultCount: number;
};

function renderTrend(t: TFunction, trend: TrendPoint[]): Html {
  const { bars, targetY } = getTrendLayout(trend);
  const rectangles = bars.map(
    ({ isOver, x, y, width, height }) => renderHtml`
      <rect class="${getBarClassName(isOver)}" x="${x}" y="${y}" width="${width}" height="${height}" />`,
  );
  return renderHtml`
    <section>
      <h2>${t('history.trend.title')}</h2>
      <p>${describeTrend(t, trend)}</p>
      <svg width="100%" height="130">
        ${rectangles}
        <line class="axis" x1="0" x2="100%" y1="${targetY}" y2="${targetY}" />
      </svg>
      ${renderFootnote(t('history.trend.legend'))}
    </section>`;
}

function renderAverageBar(deltaSec: number, scaleSec: number): Html {
  const widthPct = (50 * Math.abs(deltaSec)) / scaleSec;
  const leftPct = deltaSec > 0 ? 50 : 50 - widthPct;
  const className = getBarClassName(deltaSec > 0);
  return renderHtml`
    <svg width="100%" height="14">
      <rect class="${className}" x="${leftPct}%" y="3" width="${widthPct}%" height="8" />
      <line class="axis" x1="50%" x2="50%" y1="0" y2="100%" />
    </svg>`;
}

function renderTalkAverages(t: TFunction, talk: TalkAverages): Html {
  const table = renderTable(talk.sections, [
    { heading: t('report.section'), className: 'name', renderCell: (row) => row.name },
    {
      heading: '',
      className: 'bars',
      renderCell: (row) => renderAverageBar(row.averageDeltaSec, talk.scaleSec),
    },
    { heading: t('report.runs'), className: 'number', renderCell: (row) => row.runCount },
    {
      heading: t('report.difference'),
      className: 'number',
      renderCell: (row) => renderDelta(row.averageDeltaSec),
    },
  ]);
  const heading = joinDetails([talk.title, t('history.sectionAverages')]);
  return renderHtml`<section><h2>${heading}</h2>${table}</section>`;
}

function renderResults(locale: ReportLocale, { summaries, resultCount }: HistoryReport): Html {
  const { t } = locale.i18n;
  const table = renderTable(summaries, [
    {
      heading: t('report.csv.startedAt'),
      className: 'label',
      renderCell: (row) => locale.formatDateTime(row.startedAt),
    },
    { heading: t('report.csv.talk'), className: 'name', renderCell: (row) => row.title },
    {
      heading: t('report.csv.mode'),
      className: 'label',
      renderCell: (row) => describeRunKind(t, row),
    },
    {
      heading: t('report.target'),
      className: 'number',
      renderCell: (row) => formatDuration(row.targetSec),
    },
    {
      heading: t('report.duration'),
      className: 'number',
      renderCell: (row) => formatDuration(row.durationSec),
    },
    {
      heading: t('report.difference'),
      className: 'number',
      renderCell: ({ outcome, durationSec, targetSec }) =>
        outcome === 'abandoned' || (outcome === 'endedEarly' && durationSec < targetSec)
          ? t(`results.outcomes.${outcome}`)
          : renderDelta(durationSec - targetSec),
    },
  ]);
  const limitNote =
    resultCount > summaries.length &&
    renderFootnote(t('report.runLimit', { limit: summaries.length, total: resultCount }));
  return renderHtml`<h2>${t('report.runs')}</h2>${limitNote}${table}`;
}

/** Returns the HTML document of the PDF report on a filtered history. */
export function renderHistoryReport(locale: ReportLocale, report: HistoryReport): string {
  const { t } = locale.i18n;
  const { totals, trend, talkAverages } = report;
  const [newestSummary] = report.summaries;
  return renderDocument({
    language: locale.language,
    category: t('report.historyCategory'),
    title: report.talkTitle ?? t('history.allTalks'),
    subtitle: joinDetails([
      t(`report.modes.${report.mode ?? 'all'}`),
      newestSummary && t('report.until', { date: locale.formatDate(newestSummary.startedAt) }),
    ]),
    figures: [
      { label: t('report.runs'), value: report.resultCount },
      { label: t('history.onTime.label'), ...describeOnTimeRate(t, totals) },
      {
        label: t('history.average.label'),
        value: renderDelta(totals.averageDeltaSec),
        detail: t('history.average.detail', { count: totals.runCount }),
      },
    ],
    body: [
      renderFootnote(t('history.totalsNote')),
      trend.length > 1 && renderTrend(t, trend),
      ...talkAverages.slice(0, MAX_REPORT_TALK_COUNT).map((talk) => renderTalkAverages(t, talk)),
      talkAverages.length > MAX_REPORT_TALK_COUNT &&
        renderFootnote(
          t('report.talkLimit', { limit: MAX_REPORT_TALK_COUNT, total: talkAverages.length }),
        ),
      renderResults(locale, report),
    ],
  });
}

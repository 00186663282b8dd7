import type { TFunction } from 'i18next';
import type { CoachNote } from '../domain/results/coach/CoachNote';
import { getLongestSectionSec } from '../domain/results/getLongestSectionSec';
import { getRunResult, type SectionResult } from '../domain/results/getRunResult';
import { getSpeakerTotals, type SpeakerTotal } from '../domain/results/getSpeakerTotals';
import { isSectionPresented } from '../domain/results/isSectionPresented';
import type { Run } from '../domain/run/Run';
import { formatDuration } from '../domain/time/formatDuration';
import { describeCoachNote } from '../i18n/describeCoachNote';
import { describeRunRemarks } from '../i18n/describeRunRemarks';
import { describeSectionDetails } from '../i18n/describeSectionDetails';
import { describeSectionRemarks } from '../i18n/describeSectionRemarks';
import { joinDetails } from '../i18n/joinDetails';
import { renderHtml, type Html } from './renderHtml';
import type { ReportLocale } from './ReportLocale';
import {
  getBarClassName,
  NO_VALUE,
  renderDelta,
  renderDocument,
  renderFootnote,
  renderTable,
} from './reportParts';

function renderName(name: string, details: string | false): Html {
  return renderHtml`${name}<div class="secondary">${details}</div>`;
}

function renderSectionBars({ section, actualSec, deltaSec }: SectionResult, maxSec: number): Html {
  const getWidth = (durationSec: number): string => `${(100 * durationSec) / maxSec}%`;
  const className = getBarClassName(deltaSec > 0);
  return renderHtml`
    <svg width="100%" height="14">
      <rect class="planned-bar" width="${getWidth(section.plannedSec)}" height="6" rx="3" />
      <rect class="${className}" y="8" width="${getWidth(actualSec)}" height="6" rx="3" />
    </svg>`;
}

function renderSections(t: TFunction, sections: SectionResult[]): Html {
  const maxSec = getLongestSectionSec(sections);
  const describeDetails = (row: SectionResult): string =>
    joinDetails([describeSectionDetails(t, row.section), describeSectionRemarks(t, row)]);
  const table = renderTable(sections, [
    { heading: '#', className: 'number', renderCell: (_row, index) => index + 1 },
    {
      heading: t('report.section'),
      className: 'name',
      renderCell: (row) => renderName(row.section.name, describeDetails(row)),
    },
    { heading: '', className: 'bars', renderCell: (row) => renderSectionBars(row, maxSec) },
    {
      heading: t('report.planned'),
      className: 'number',
      renderCell: (row) => formatDuration(row.section.plannedSec),
    },
    {
      heading: t('report.actual'),
      className: 'number',
      renderCell: (row) => (row.status === 'notReached' ? NO_VALUE : formatDuration(row.actualSec)),
    },
    {
      heading: t('report.difference'),
      className: 'number',
      renderCell: (row) => renderDelta(isSectionPresented(row) ? row.deltaSec : null),
    },
  ]);
  return renderHtml`<h2>${t('report.sections')}</h2>${table}${renderFootnote(t('results.legend'))}`;
}

function renderSpeakers(t: TFunction, speakerTotals: SpeakerTotal[]): Html {
  const table = renderTable(speakerTotals, [
    {
      heading: t('report.csv.speaker'),
      className: 'name',
      renderCell: (row) => renderName(row.speaker, !row.isMeasured && t('results.partlyMeasured')),
    },
    {
      heading: t('report.share'),
      className: 'number',
      renderCell: (row) => t('results.percent', { percent: row.actualPct }),
    },
    {
      heading: t('report.planned'),
      className: 'number',
      renderCell: (row) => formatDuration(row.plannedSec),
    },
    {
      heading: t('report.actual'),
      className: 'number',
      renderCell: (row) => formatDuration(row.actualSec),
    },
    {
      heading: t('report.difference'),
      className: 'number',
      renderCell: (row) => renderDelta(row.actualSec - row.plannedSec),
    },
  ]);
  return renderHtml`<section><h2>${t('common.screenTitles.Speakers')}</h2>${table}</section>`;
}

function renderCoachNotes(t: TFunction, notes: CoachNote[]): Html {
  const items = notes
    .map((note) => describeCoachNote(t, note))
    .map(({ finding, advice }) => renderHtml`<li>${renderName(finding, advice)}</li>`);
  return renderHtml`<section><h2>${t('coach.title')}</h2><ol>${items}</ol></section>`;
}

/** Returns the HTML document of the PDF report on one run. */
export function renderRunReport(locale: ReportLocale, run: Run, coachNotes: CoachNote[]): string {
  const { t } = locale.i18n;
  const result = getRunResult(run);
  const speakerTotals = getSpeakerTotals(result.sections);
  const remarks = describeRunRemarks(t, run, result).map((text) => renderHtml`<li>${text}</li>`);
  return renderDocument({
    language: locale.language,
    category: t('report.runCategory'),
    title: run.plan.title,
    subtitle: joinDetails([t(`common.modes.${run.mode}`), locale.formatDateTime(run.startedAt)]),
    figures: [
      { label: t('report.duration'), value: formatDuration(result.durationSec) },
      { label: t('report.target'), value: formatDuration(result.targetSec) },
      {
        label: t('report.difference'),
        value: renderDelta(result.state === 'abandoned' ? null : result.deltaSec),
      },
    ],
    body: [
      remarks.length > 0 && renderHtml`<ul>${remarks}</ul>`,
      coachNotes.length > 0 && renderCoachNotes(t, coachNotes),
      renderSections(t, result.sections),
      speakerTotals.length > 0 && renderSpeakers(t, speakerTotals),
    ],
  });
}

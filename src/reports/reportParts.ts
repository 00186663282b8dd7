import type { Language } from '../domain/settings/Settings';
import { formatDelta } from '../domain/time/formatDelta';
import { renderHtml, type Html } from './renderHtml';
import { REPORT_STYLES } from './reportStyles';

export const NO_VALUE = '–';

type Figure = { label: string; value: Html | string | number; detail?: string };

type ReportDocument = {
  language: Language;
  category: string;
  title: string;
  subtitle: string;
  figures: Figure[];
  body: (Html | false)[];
};

type TableColumn<Row> = {
  heading: string;
  /** The CSS class, which sets the column's width and alignment. */
  className: 'name' | 'label' | 'number' | 'bars';
  renderCell: (row: Row, index: number) => Html | string | number;
};

export function getBarClassName(isOver: boolean): string {
  return isOver ? 'over-bar' : 'actual-bar';
}

export function renderDelta(deltaSec: number | null): Html | string {
  if (deltaSec === null) return NO_VALUE;
  const text = formatDelta(deltaSec);
  return deltaSec > 0 ? renderHtml`<span class="over">${text}</span>` : text;
}

export function renderFootnote(text: string): Html {
  return renderHtml`<p class="secondary">${text}</p>`;
}

export function renderTable<Row>(rows: readonly Row[], columns: TableColumn<Row>[]): Html {
  const headings = columns.map(
    ({ className, heading }) => renderHtml`<th class="${className}">${heading}</th>`,
  );
  const tableRows = rows.map((row, index) => {
    const cells = columns.map(
      ({ className, renderCell }) =>
        renderHtml`<td class="${className}">${renderCell(row, index)}</td>`,
    );
    return renderHtml`<tr>${cells}</tr>`;
  });
  return renderHtml`<table><thead><tr>${headings}</tr></thead><tbody>${tableRows}</tbody></table>`;
}

function renderFigure({ label, value, detail = '' }: Figure): Html {
  return renderHtml`
    <div class="figure">
      <div class="secondary">${label}</div>
      <div class="value">${value}</div>
      <div class="secondary">${detail}</div>
    </div>`;
}

export function renderDocument(report: ReportDocument): string {
  return renderHtml`<!DOCTYPE html>
    <html lang="${report.language}">
      <head>
        <meta charset="utf-8">
        <title>${report.title}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <div class="category">${report.category}</div>
        <h1>${report.title}</h1>
        <div>${report.subtitle}</div>
        <div class="figures">${report.figures.map(renderFigure)}</div>
        ${report.body}
      </body>
    </html>`.markup;
}

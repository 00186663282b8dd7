import { renderHtml } from './renderHtml';

// The file service sets the paper size. Android takes its margins from `@page`.
export const REPORT_STYLES = renderHtml`<style>
  @page { margin: 15mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0;
    color: #14161F;
    font: 10pt/1.4 -apple-system, Roboto, sans-serif;
    font-variant-numeric: tabular-nums;
  }
  h1 { margin: 2pt 0; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 18pt 0 6pt; font-size: 12pt; break-after: avoid; }
  p, ul, ol { margin: 4pt 0; }
  ul, ol { padding-left: 16pt; }
  li { margin: 3pt 0; }
  h1, h2, li, .name { overflow-wrap: anywhere; }
  section, tr { break-inside: avoid; }
  svg { display: block; }

  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 3pt 0 3pt 16pt; border-bottom: 0.5pt solid #DFE1EA; text-align: left; }
  th:first-child, td:first-child { padding-left: 0; }
  th { border-bottom: 1pt solid #14161F; font-size: 8.5pt; }
  th, .number, .label { white-space: nowrap; }
  .number, .label { width: 1%; }
  .number { text-align: right; }
  .bars { width: 24%; }

  .category { color: #3B4FD8; font-weight: 600; }
  .secondary { color: #555A6B; font-size: 9pt; }
  .over { color: #B3261E; font-weight: 600; }
  .figures { display: flex; margin: 12pt -4pt 8pt; }
  .figure { flex: 1; margin: 0 4pt; padding: 8pt 12pt; border-radius: 8pt; background: #F3F4F8; }
  .figure .value { font-size: 20pt; font-weight: 600; }
  .planned-bar { fill: #B4B8C6; }
  .actual-bar { fill: #3B4FD8; }
  .over-bar { fill: #B3261E; }
  .axis { stroke: #82879A; }
</style>`;

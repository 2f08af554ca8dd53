import { PAPER } from '@/device/printer';
import { LIGHT_COLORS } from '@/theme/colors';

import type { Html } from './html';

/** The heights that both the style sheet and the pagination use, in CSS pixels. */
export const HEIGHTS_PX = {
  // WebKit fits 900 px between the margins of a page, and Chromium 960 px.
  page: 892,
  pageHeader: 28,
  pageFooter: 56,
  summary: 336,
  tableTitle: 42,
  tableNote: 24,
  line: 14,
  /** The padding and border of a row. */
  rowSpacing: 7,
} as const;

const { text, secondary, muted, border, inputBorder, accent, accentFill, accentTint, danger } = LIGHT_COLORS;

export const REPORT_STYLES: Html = {
  markup: `<style>
@page { size: ${PAPER.widthPt}pt ${PAPER.heightPt}pt; margin: ${PAPER.marginPt}pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: ${text};
  font: 11px/${HEIGHTS_PX.line}px 'Helvetica Neue', Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}

.page { display: flex; flex-direction: column; min-height: ${HEIGHTS_PX.page}px; }
.page + .page { break-before: page; }
.split { display: flex; justify-content: space-between; gap: 24px; }
.page-header { height: ${HEIGHTS_PX.pageHeader}px; align-items: baseline; border-bottom: 2px solid ${accentFill}; color: ${secondary}; }
.page-title { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.brand { color: ${accent}; font-size: 16px; line-height: 20px; font-weight: 800; white-space: nowrap; }
footer { margin-top: auto; padding-top: 8px; border-top: 1px solid ${border}; color: ${secondary}; font-size: 9.5px; line-height: 13px; break-inside: avoid; }
footer .split { margin-top: 2px; font-weight: 700; }

.summary { min-height: ${HEIGHTS_PX.summary}px; }
h1 { margin: 20px 0 10px; font-size: 28px; line-height: 34px; font-weight: 800; letter-spacing: -0.5px; }
dt { color: ${secondary}; }
.details div { display: flex; margin-bottom: 3px; }
.details dt { flex: 0 0 60px; }
.scope { margin: 8px 0 14px; color: ${secondary}; }
.verification { flex: 0 0 144px; padding: 4px 0 6px; text-align: center; color: ${secondary}; font-size: 9.5px; line-height: 12px; }
.verification svg { display: block; width: 144px; height: 144px; }
.code { margin-bottom: 3px; color: ${text}; font: 700 13px/15px Menlo, 'DejaVu Sans Mono', monospace; white-space: nowrap; }
.totals { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 8px; }
.totals div { flex: 1; padding: 9px 12px; border: 1px solid ${border}; border-radius: 10px; white-space: nowrap; }
.totals dd { font-size: 14px; line-height: 18px; font-weight: 700; }
.money dd { font-size: 22px; line-height: 28px; font-weight: 800; }
.long-amounts dd { font-size: 16px; }
.money div:last-child { border-color: ${accentTint}; background: ${accentTint}; }
.loss div:last-child dd { color: ${danger}; }

h2 { min-height: ${HEIGHTS_PX.tableTitle}px; padding-top: 20px; font-size: 14px; line-height: 18px; font-weight: 700; break-after: avoid; }
table { width: 100%; border-spacing: 0; }
tr { break-inside: avoid; }
th, td { padding: 3px 0 3px 10px; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; white-space: nowrap; }
th:first-child, td:first-child { padding-left: 0; }
th { border-color: ${inputBorder}; color: ${secondary}; font-size: 10px; }
.wrapping { white-space: normal; }
.numeric { text-align: right; }
.total td { border-color: transparent; font-weight: 700; }
.bar { margin-top: 4px; border-radius: 3px; background: ${muted}; }
.bar div { height: 6px; min-width: 2px; border-radius: 3px; background: ${accentFill}; }
.note { padding-top: 6px; color: ${secondary}; }
</style>`,
};

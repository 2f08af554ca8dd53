import { formatVerifyCode } from '@roadtally/domain/reports/verify-code';

import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import { formatScope } from '../data/report-labels';
import { type Html, html } from './html';
import { buildCategoryTable, buildMonthTable, buildPlatformTable } from './money-tables';
import { paginateTables } from './pagination';
import { buildShiftTable } from './shift-table';
import { REPORT_STYLES } from './styles';
import { renderSummary, type ReportDocument } from './summary';
import { renderTableSegment } from './table';

function renderFooter(verifyCode: string, pageNumber: number, pageCount: number): Html {
  return html`<footer>
    <p>${i18n.t('common.disclaimer')}</p>
    <p class="split">
      <span>${i18n.t('reports.pdf.reportCode', { code: formatVerifyCode(verifyCode) })}</span>
      <span>${i18n.t('reports.pdf.pageNumber', { number: String(pageNumber), total: String(pageCount) })}</span>
    </p>
  </footer>`;
}

/** Returns a self-contained HTML document for the printer. */
export function renderReportHtml(report: ReportDocument, format: Format): string {
  const title = [i18n.t('reports.pdf.title'), format.formatPeriod(report.period), formatScope(report.scope)].join(
    ' · ',
  );
  const pages = paginateTables([
    buildPlatformTable(report, format),
    buildCategoryTable(report, format),
    ...(report.months.length > 0 ? [buildMonthTable(report, format)] : []),
    buildShiftTable(report, format),
  ]);

  const renderedPages = pages.map(
    (segments, index) =>
      html`<div class="page">
        <header class="page-header split">
          <span class="brand">${i18n.t('common.appName')}</span><span class="page-title">${title}</span>
        </header>
        ${index === 0 ? renderSummary(report, format) : ''} ${segments.map(renderTableSegment)}
        ${renderFooter(report.verifyCode, index + 1, pages.length)}
      </div>`,
  );

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${renderedPages}
      </body>
    </html>`.markup;
}

import { getReportDates } from '@roadtally/domain/reports/coverage';
import { createSnapshot, type SnapshotField } from '@roadtally/domain/reports/snapshot';
import { formatVerifyCode } from '@roadtally/domain/reports/verify-code';

import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { ReportContent } from '../data/report-content';
import { describeScope, formatReportDates, formatScope, formatSnapshotValue } from '../data/report-labels';
import { type Html, html } from './html';
import { renderQrSvg } from './qr-svg';

// Three longer amounts do not fit side by side at the large font size.
const MAX_LARGE_AMOUNT_LENGTH = 14;

export interface ReportDocument extends ReportContent {
  verifyCode: string;
  accountEmail: string;
  timeZone: string;
}

function renderTerm(label: string, value: string): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderTotals({ totals }: ReportDocument, format: Format): Html {
  // Verify displays the snapshot, so printing the same values keeps the two identical.
  const snapshot = createSnapshot(totals);
  function renderField(field: SnapshotField): Html {
    return renderTerm(i18n.t(`reports.fields.${field}`), formatSnapshotValue(field, snapshot[field], format));
  }
  const hasLongAmounts =
    format.formatMoney(Math.max(snapshot.income, snapshot.expense)).length > MAX_LARGE_AMOUNT_LENGTH;
  const hours = renderTerm(i18n.t('terms.hours'), format.formatDuration(totals.durationMs));
  return html`
    <dl class="totals money ${snapshot.net < 0 ? 'loss' : ''} ${hasLongAmounts ? 'long-amounts' : ''}">
      ${[renderField('income'), renderField('expense'), renderField('net')]}
    </dl>
    <dl class="totals">${[renderField('miles'), hours, renderField('shiftCount'), renderField('txCount')]}</dl>
  `;
}

/** Renders the top of the first page: what the report covers, its QR code and its totals. */
export function renderSummary(report: ReportDocument, format: Format): Html {
  const { period, scope, verifyCode, accountEmail, timeZone, generatedAt } = report;
  const dates = formatReportDates(getReportDates(period), format);
  const details = [
    renderTerm(i18n.t('reports.pdf.account'), accountEmail),
    renderTerm(
      i18n.t('reports.pdf.dates'),
      i18n.t('reports.pdf.datesValue', { dates, timeZone: timeZone.replaceAll('_', ' ') }),
    ),
    renderTerm(i18n.t('reports.made'), format.formatDateTime(generatedAt)),
    renderTerm(i18n.t('reports.scope.label'), formatScope(scope)),
  ];
  return html`<section class="summary">
    <div class="split">
      <div>
        <h1>${format.formatPeriod(period)}</h1>
        <dl class="details">${details}</dl>
        <p class="scope">${describeScope(scope)} ${i18n.t('reports.pdf.currency', { currency: format.currency })}</p>
      </div>
      <div class="verification">
        ${renderQrSvg(verifyCode)}
        <p class="code">${formatVerifyCode(verifyCode)}</p>
        <p>${i18n.t('reports.pdf.verifyHint')}</p>
      </div>
    </div>
    ${renderTotals(report, format)}
  </section>`;
}

import { msg } from '@lingui/core/macro';

import { type Html, html } from './html';
import { createPdfDocument, renderPage, renderSignatureLines } from './pageLayout';
import type { PayrollLine, PeriodPayroll } from '../../domain/pay/payroll';
import type { Formatter } from '../../i18n/createFormatter';
import { BALANCE_LABELS, PAY_COLUMN_LABELS, WORKER_NUMBER_LABEL } from '../../i18n/payLabels';
import type { PdfDocument } from '../../services/exportDocument';
import { createDocumentTitle, type ExportContext } from '../exportContext';
import { sortLinesByName } from '../sortRows';

// WebKit does not repeat a table's header on later pages, so the table is paginated here.
const ROWS_PER_PAGE = 20;

function renderAmountCells(amounts: PeriodPayroll['totals'], formatter: Formatter): Html {
  const { i18n, formatMoney } = formatter;
  const debtNotes = (['owedAmount', 'carriedAmount'] as const)
    .filter((field) => amounts[field] > 0)
    .map((field) => `${i18n._(BALANCE_LABELS[field])} ${formatMoney(amounts[field])}`)
    .map((note) => html`<p class="detail">${note}</p>`);
  return html`
    <td class="number">${formatMoney(amounts.net)}</td>
    <td class="number">${formatMoney(amounts.paidAmount)}</td>
    <td class="number total">${formatMoney(amounts.unpaidAmount)} ${debtNotes}</td>
  `;
}

function renderHeaderRow({ i18n }: Formatter): Html {
  return html`
    <tr>
      <th class="number">${i18n._(WORKER_NUMBER_LABEL)}</th>
      <th>${i18n._(msg`Worker`)}</th>
      <th class="number">${i18n._(PAY_COLUMN_LABELS.net)}</th>
      <th class="number">${i18n._(BALANCE_LABELS.paidAmount)}</th>
      <th class="number">${i18n._(BALANCE_LABELS.unpaidAmount)}</th>
      <th class="signature">${i18n._(msg`Worker’s signature`)}</th>
    </tr>
  `;
}

function renderWorkerRow(line: PayrollLine, formatter: Formatter): Html {
  return html`
    <tr>
      <td class="number">${String(line.worker.number)}</td>
      <td>${line.worker.name}</td>
      ${renderAmountCells(line, formatter)}
      <td></td>
    </tr>
  `;
}

function renderTotalRow(totals: PeriodPayroll['totals'], formatter: Formatter): Html {
  return html`
    <tr class="total">
      <th colspan="2">${formatter.i18n._(msg`Total`)}</th>
      ${renderAmountCells(totals, formatter)}
    </tr>
  `;
}

export function createPayoutSheetPdf(
  context: ExportContext,
  { period, lines, totals }: PeriodPayroll,
): PdfDocument {
  const { formatter } = context;
  const heading = msg`Payout sheet`;
  const rows = sortLinesByName(lines, formatter).map((line) => renderWorkerRow(line, formatter));
  const pageCount = Math.ceil(rows.length / ROWS_PER_PAGE);
  const pages = Array.from({ length: pageCount }, (_, pageIndex) => {
    const pageNumber = pageIndex + 1;
    const isLastPage = pageNumber === pageCount;
    const content = html`
      <table class="grid">
        <thead>
          ${renderHeaderRow(formatter)}
        </thead>
        ${rows.slice(pageIndex * ROWS_PER_PAGE, pageNumber * ROWS_PER_PAGE)}
        ${isLastPage && renderTotalRow(totals, formatter)}
      </table>
      ${isLastPage && renderSignatureLines(context, [msg`Paid by`, msg`Date`])}
    `;
    const caption = formatter.i18n._(msg`Page ${pageNumber} of ${pageCount}`);
    return renderPage(context, { heading, period, caption, content });
  });
  return createPdfDocument(context, createDocumentTitle(context, heading, period), pages);
}

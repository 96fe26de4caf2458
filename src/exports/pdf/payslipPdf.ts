import { msg } from '@lingui/core/macro';

import { type Html, html } from './html';
import { createPdfDocument, renderPage, renderSignatureLines } from './pageLayout';
import type { Payslip, PeriodPayroll } from '../../domain/pay/payroll';
import type { PdfDocument } from '../../services/exportDocument';
import { createDocumentTitle, type ExportContext } from '../exportContext';
import { describePayslip, type SectionDescription } from '../payslip/describePayslip';
import type { RowDescription } from '../payslip/describePayslipRow';
import { sortLinesByName } from '../sortRows';

function renderRow({ title, detail, amount }: RowDescription): Html {
  return html`
    <tr>
      <td>${title} <span class="detail">${detail}</span></td>
      <td class="number">${amount}</td>
    </tr>
  `;
}

function renderSection({ title, total, rows }: SectionDescription): Html {
  return html`
    <table class="rows">
      <tr class="total">
        <th>${title}</th>
        <td class="number">${total}</td>
      </tr>
      ${rows.map(renderRow)}
    </table>
  `;
}

function renderPayslip(context: ExportContext, payslip: Payslip): Html {
  const { workerDetails, sections, net, settlement } = describePayslip(payslip, context.formatter);
  const content = html`
    <h2>${payslip.line.worker.name}</h2>
    <p class="detail">${workerDetails}</p>
    ${sections.map(renderSection)}
    <table class="rows net">
      ${renderRow(net)}
    </table>
    ${settlement && [renderSection(settlement), html`<p class="balance">${settlement.balance}</p>`]}
    ${renderSignatureLines(context, [msg`Paid by`, msg`Worker’s signature`, msg`Date`])}
  `;
  return renderPage(context, { heading: msg`Payslip`, period: payslip.period, content });
}

export function createPayslipPdf(context: ExportContext, payslip: Payslip): PdfDocument {
  const title = createDocumentTitle(
    context,
    msg`Payslip`,
    payslip.period,
    payslip.line.worker.name,
  );
  return createPdfDocument(context, title, [renderPayslip(context, payslip)]);
}

/** Starts each payslip on a new page, so that no sheet holds two workers' figures. */
export function createPeriodPayslipsPdf(
  context: ExportContext,
  { period, lines }: PeriodPayroll,
): PdfDocument {
  return createPdfDocument(
    context,
    createDocumentTitle(context, msg`Payslips`, period),
    sortLinesByName(lines, context.formatter).map((line) =>
      renderPayslip(context, { period, line }),
    ),
  );
}

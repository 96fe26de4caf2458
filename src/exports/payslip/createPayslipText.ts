import { msg } from '@lingui/core/macro';

import { describePayslip, type SectionDescription } from './describePayslip';
import type { RowDescription } from './describePayslipRow';
import type { Payslip } from '../../domain/pay/payroll';
import { joinDetails } from '../../i18n/joinDetails';
import type { ExportContext } from '../exportContext';

function formatRow({ title, detail, amount }: RowDescription): string {
  return detail ? `${title}: ${amount} (${detail})` : `${title}: ${amount}`;
}

function formatSection({ title, total, rows }: SectionDescription): string[] {
  return [`${title}: ${total}`, ...rows.map((row) => `• ${formatRow(row)}`)];
}

/** Aligns no columns, since messengers use proportional fonts. */
export function createPayslipText(
  { formatter, businessName }: ExportContext,
  payslip: Payslip,
): string {
  const { i18n, formatDateRange } = formatter;
  const { period, line } = payslip;
  const { workerDetails, sections, net, settlement } = describePayslip(payslip, formatter);
  const paragraphs = [
    [
      joinDetails(i18n._(msg`Payslip`), businessName),
      joinDetails(line.worker.name, workerDetails),
      joinDetails(
        formatDateRange(period, 'withYear'),
        period.status === 'open' && i18n._(msg`Draft`),
      ),
    ],
    ...sections.map(formatSection),
    [formatRow(net)],
    ...(settlement ? [[...formatSection(settlement), settlement.balance]] : []),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { describeBalance } from './describeBalance';
import { describePayslipRow, type RowDescription } from './describePayslipRow';
import type { PayrollLine, Payslip } from '../../domain/pay/payroll';
import { type PayslipSection, splitPayslipRows } from '../../domain/pay/payslipSections';
import type { Formatter } from '../../i18n/createFormatter';
import { joinDetails } from '../../i18n/joinDetails';
import { BALANCE_LABELS } from '../../i18n/payLabels';

export type SectionDescription = { title: string; total: string; rows: RowDescription[] };

/** The texts that the screen, the shared text and the PDF of a payslip have in common. */
type PayslipDescription = {
  /** "#2 · Mason" */
  workerDetails: string;
  /** Earnings and deductions, where they have rows. */
  sections: SectionDescription[];
  /** `detail` is "owes" for a negative net, and otherwise empty. */
  net: RowDescription;
  /** Null until something has been paid or carried over. */
  settlement: (SectionDescription & { balance: string }) | null;
};

function describeSection(
  title: MessageDescriptor,
  { rows, total }: PayslipSection,
  formatter: Formatter,
): SectionDescription {
  return {
    title: formatter.i18n._(title),
    total: formatter.formatMoney(total),
    rows: rows.map((row) => describePayslipRow(row, formatter)),
  };
}

function describeSettlement(
  line: PayrollLine,
  formatter: Formatter,
): PayslipDescription['settlement'] {
  const { i18n, formatDate, formatMoney } = formatter;
  if (line.paidAmount === 0 && line.carriedAmount === 0) {
    return null;
  }
  return {
    title: i18n._(msg`Payments`),
    total: formatMoney(line.paidAmount),
    rows: line.payments.map(({ date, amount }) => ({
      title: i18n._(BALANCE_LABELS.paidAmount),
      detail: formatDate(date, 'withYear'),
      amount: formatMoney(amount),
    })),
    balance: describeBalance(line, formatter),
  };
}

export function describePayslip({ line }: Payslip, formatter: Formatter): PayslipDescription {
  const { i18n, formatMoney } = formatter;
  const { earnings, deductions } = splitPayslipRows(line.rows);
  return {
    workerDetails: joinDetails(`#${line.worker.number}`, line.worker.role),
    sections: [
      describeSection(msg`Earnings`, earnings, formatter),
      describeSection(msg`Deductions`, deductions, formatter),
    ].filter(({ rows }) => rows.length > 0),
    net: {
      title: i18n._(msg`Net pay`),
      detail: line.net < 0 ? i18n._(msg`owes`) : '',
      amount: formatMoney(line.net),
    },
    settlement: describeSettlement(line, formatter),
  };
}

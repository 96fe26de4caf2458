import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { type Money, sumBy } from '../../domain/money';
import type { PayTotals } from '../../domain/pay/payLine';
import type { PayrollLine, PayrollWorker, PeriodPayroll } from '../../domain/pay/payroll';
import { PAY_COLUMNS } from '../../domain/pay/payTotals';
import type { Formatter } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/FormatterProvider';
import { PAY_COLUMN_LABELS } from '../../i18n/payLabels';
import { estimateTextWidth } from '../../ui/estimateTextWidth';
import { DataTable } from '../../ui/table/DataTable';
import type { TableColumn } from '../../ui/table/tableModel';
import { FigureText } from '../../ui/table/TableText';
import { createWorkerColumn } from '../shared/createWorkerColumn';
import { type Labeled, useWorkerDirectory } from '../shared/useWorkerDirectory';

type WorkerLine = Labeled<PayrollLine & PayrollWorker>;
type PayColumn = keyof PayTotals;

function AmountCell({ amount, column }: { amount: Money; column: PayColumn }): ReactNode {
  const { t } = useLingui();
  const { formatAmount } = useFormatter();
  if (column !== 'net') {
    return (
      <FigureText variant="message" color={amount === 0 ? 'textMuted' : 'text'}>
        {amount === 0 ? '–' : formatAmount(amount)}
      </FigureText>
    );
  }
  return (
    <>
      <FigureText color={amount < 0 ? 'danger' : 'text'}>{formatAmount(amount)}</FigureText>
      {amount < 0 && <FigureText variant="caption" color="danger">{t`owes`}</FigureText>}
    </>
  );
}

function createAmountColumn(
  column: PayColumn,
  lines: readonly WorkerLine[],
  { i18n, formatAmount }: Formatter,
): TableColumn<WorkerLine> {
  const header = i18n._(PAY_COLUMN_LABELS[column]);
  const amounts = lines.map((line) => line[column]);
  const minAmount = Math.min(...amounts);
  const widestAmounts = [minAmount, Math.max(...amounts), sumBy(lines, (line) => line[column])];
  return {
    id: column,
    accessorFn: (line) => line[column],
    aggregationFn: 'sum',
    header,
    cell: ({ row }) => <AmountCell amount={row.original[column]} column={column} />,
    footer(context) {
      const total = formatAmount(context.column.getAggregationValue<Money>());
      return <FigureText aria-label={`${header} ${total}`}>{total}</FigureText>;
    },
    meta: {
      textWidth: Math.max(
        estimateTextWidth(widestAmounts.map(formatAmount), 'label'),
        estimateTextWidth([header], 'badge'),
        minAmount < 0 ? estimateTextWidth([i18n._(msg`owes`)], 'caption') : 0,
      ),
    },
  };
}

/** Moves the columns whose total is 0 behind the others, since only two or three are in view. */
function orderPayColumns(totals: PayTotals): PayColumn[] {
  const components = PAY_COLUMNS.filter((column) => column !== 'net');
  return [
    ...components.filter((column) => totals[column] !== 0),
    ...components.filter((column) => totals[column] === 0),
    'net',
  ];
}

export function PeriodTable({
  payroll: { period, lines, totals },
  header,
}: {
  payroll: PeriodPayroll;
  header: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const workerLines = useMemo(() => lines.map((line) => ({ ...line, ...line.worker })), [lines]);
  const { sortedWorkers: sortedLines } = useWorkerDirectory(workerLines);
  const columns = useMemo(
    () => [
      createWorkerColumn(sortedLines, formatter),
      ...orderPayColumns(totals).map((column) =>
        createAmountColumn(column, sortedLines, formatter),
      ),
    ],
    [sortedLines, totals, formatter],
  );

  function describeLine(line: WorkerLine): string {
    const figures = PAY_COLUMNS.filter((column) => column === 'net' || line[column] !== 0).map(
      (column) => `${t(PAY_COLUMN_LABELS[column])} ${formatter.formatMoney(line[column])}`,
    );
    return [line.label, ...figures, ...(line.net < 0 ? [t`owes`] : [])].join(', ');
  }

  return (
    <DataTable
      items={sortedLines}
      columns={columns}
      getKey={(line) => line.workerId}
      getRowAction={(line) => ({
        label: describeLine(line),
        onPress: () =>
          navigation.navigate('Payslip', { periodId: period.id, workerId: line.workerId }),
      })}
      lineCount={lines.some(({ net }) => net < 0) ? 2 : 1}
      hasTotalsRow={lines.length > 1}
      header={header}
    />
  );
}

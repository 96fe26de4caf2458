import { msg } from '@lingui/core/macro';

import {
  type Column,
  createDateColumn,
  createNumberColumn,
  createTextColumn,
  SCALES,
} from './columns';
import { getRequired, indexById } from '../../domain/collections';
import type { PayrollWorker } from '../../domain/pay/payroll';
import type { Period } from '../../domain/records';
import { WORKER_NUMBER_LABEL } from '../../i18n/payLabels';

type WorkerRow = { workerId: string };

export const PERIOD_COLUMNS: readonly Column<{ period: Period }>[] = [
  createDateColumn(msg`Period start`, ({ period }) => period.startDate),
  createDateColumn(msg`Period end`, ({ period }) => period.endDate),
];

export const DATE_COLUMN = createDateColumn<{ date: string }>(msg`Date`, ({ date }) => date);

export function createWorkerColumns(workers: readonly PayrollWorker[]): Column<WorkerRow>[] {
  const workersById = indexById(workers);
  const getWorker = ({ workerId }: WorkerRow): PayrollWorker => getRequired(workersById, workerId);
  return [
    createTextColumn(msg`Worker`, (row) => getWorker(row).name),
    createNumberColumn(WORKER_NUMBER_LABEL, SCALES.integer, (row) => getWorker(row).number),
  ];
}

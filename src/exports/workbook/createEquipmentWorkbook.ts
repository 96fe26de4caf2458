import { msg } from '@lingui/core/macro';

import { createTextColumn } from './columns';
import { createSheet } from './createSheet';
import { writeWorkbook } from './writeWorkbook';
import { getRequired } from '../../domain/collections';
import type { CalendarDate } from '../../domain/dates';
import type { Equipment, Worker } from '../../domain/records';
import { getWorkerLabels } from '../../domain/workers/workerNames';
import { EQUIPMENT_STATUS_LABELS } from '../../i18n/labels';
import type { WorkbookDocument } from '../../services/exportDocument';
import { createDocumentTitle, type ExportContext } from '../exportContext';

type Inventory = { date: CalendarDate; items: Equipment[]; workers: Worker[] };

export function createEquipmentWorkbook(
  context: ExportContext,
  { date, items, workers }: Inventory,
): Promise<WorkbookDocument> {
  const { i18n, compareText } = context.formatter;
  const workerLabels = getWorkerLabels(workers);
  const name = msg`Equipment`;
  const sheet = createSheet<Equipment>(i18n, {
    name,
    rows: [...items].sort((first, second) => compareText(first.code, second.code)),
    columns: [
      createTextColumn(msg`Inventory code`, (item) => item.code),
      createTextColumn(msg({ message: 'Name', context: 'equipment' }), (item) => item.name),
      createTextColumn(msg`Serial number`, (item) => item.serial),
      createTextColumn(msg`Location`, (item) => item.location),
      createTextColumn(
        msg`Responsible worker`,
        (item) => item.responsibleWorkerId && getRequired(workerLabels, item.responsibleWorkerId),
      ),
      createTextColumn(msg`Status`, (item) => i18n._(EQUIPMENT_STATUS_LABELS[item.status])),
    ],
  });
  const title = createDocumentTitle(context, name, { startDate: date, endDate: date });
  return writeWorkbook(title, [sheet]);
}

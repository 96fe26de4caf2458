import { msg } from '@lingui/core/macro';

import { createTimeSheetWorksheet } from './createTimeSheetWorksheet';
import { createAdjustmentSheet, createPieceworkSheet, createShiftSheet } from './entrySheets';
import { createPaymentSheet, createSummarySheet } from './payrollSheets';
import { writeWorkbook } from './writeWorkbook';
import type { PayrollRecords } from '../../domain/pay/payrollRecords';
import type { WorkbookDocument } from '../../services/exportDocument';
import { createDocumentTitle, type ExportContext } from '../exportContext';

export function createPayrollWorkbook(
  context: ExportContext,
  records: PayrollRecords,
): Promise<WorkbookDocument> {
  const { formatter } = context;
  return writeWorkbook(createDocumentTitle(context, msg`Payroll`, records.range), [
    createSummarySheet(records, formatter),
    createTimeSheetWorksheet(records, formatter),
    createShiftSheet(records, formatter),
    createPieceworkSheet(records, formatter),
    createAdjustmentSheet(records, formatter),
    createPaymentSheet(records, formatter),
  ]);
}

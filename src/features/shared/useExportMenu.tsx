import { useLingui } from '@lingui/react/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';

import { ExportOptions } from './ExportOptions';
import { useDatabaseContext } from './StorageContext';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useExportContext } from './useExportContext';
import { usePeriodLabel } from './usePeriodLabel';
import { getPayrollRecords } from '../../database/exports/getPayrollRecords';
import { listPayrollYears } from '../../database/exports/listPayrollYears';
import { getPeriodPayroll } from '../../database/payroll/getPeriodPayroll';
import type { Period } from '../../domain/records';
import { createPayoutSheetPdf } from '../../exports/pdf/createPayoutSheetPdf';
import { createPeriodPayslipsPdf } from '../../exports/pdf/payslipPdf';
import { createPayrollWorkbook } from '../../exports/workbook/createPayrollWorkbook';
import { joinDetails } from '../../i18n/joinDetails';
import { Sheet } from '../../ui/sheet/Sheet';
import type { useMenu } from '../../ui/sheet/useMenu';
import { ReadFailureState } from '../../ui/states/ReadFailureState';

type ExportsProps = { onFinish: () => void };

function PeriodExports({ period, onFinish }: ExportsProps & { period: Period }): ReactNode {
  const { t } = useLingui();
  const context = useDatabaseContext();
  const exportContext = useExportContext();
  const options = [
    {
      title: t`Workbook`,
      description: t`Excel file for the accountant`,
      icon: FileSpreadsheet,
      createDocument: async () =>
        createPayrollWorkbook(exportContext, await getPayrollRecords(context, period)),
    },
    {
      title: t`Payslips`,
      description: t`PDF with a page for each worker`,
      icon: FileText,
      createDocument: async () =>
        createPeriodPayslipsPdf(exportContext, await getPeriodPayroll(context, period.id)),
    },
    {
      title: t`Payout sheet`,
      description: t`PDF for the crew to sign`,
      icon: Signature,
      createDocument: async () =>
        createPayoutSheetPdf(exportContext, await getPeriodPayroll(context, period.id)),
    },
  ];
  return <ExportOptions options={options} onFinish={onFinish} />;
}

function YearExports({ onFinish }: ExportsProps): ReactNode {
  const { t } = useLingui();
  const context = useDatabaseContext();
  const exportContext = useExportContext();
  const query = useDatabaseQuery(listPayrollYears);
  if (!query.data) {
    return query.isError && <ReadFailureState onRetry={query.retry} />;
  }
  const options = query.data.map(({ year, ...range }) => ({
    title: t`Workbook for ${year}`,
    description: joinDetails('Excel', exportContext.formatter.formatDateRange(range, 'withYear')),
    icon: FileSpreadsheet,
    createDocument: async () =>
      createPayrollWorkbook(exportContext, await getPayrollRecords(context, range)),
  }));
  return <ExportOptions options={options} onFinish={onFinish} />;
}

/** Offers the documents of `period` or, if it is null, a workbook for each year. */
export function useExportMenu(period: Period | null): ReturnType<typeof useMenu> {
  const { t } = useLingui();
  const formatPeriod = usePeriodLabel();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const label = t`Export`;
  return {
    openAction: { label, icon: Share, onPress: () => setIsOpen(true) },
    sheet: isOpen && (
      <Sheet title={joinDetails(label, period && formatPeriod(period))} onClose={closeSheet}>
        {period ? (
          <PeriodExports period={period} onFinish={closeSheet} />
        ) : (
          <YearExports onFinish={closeSheet} />
        )}
      </Sheet>
    ),
  };
}

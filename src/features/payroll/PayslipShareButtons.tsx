import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import type { Payslip } from '../../domain/pay/payroll';
import { createPayslipText } from '../../exports/payslip/createPayslipText';
import { createPayslipPdf } from '../../exports/pdf/payslipPdf';
import { useServices } from '../../services/ServicesContext';
import { shareExport } from '../../storage/shareExport';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { EXPORT_FAILURE_MESSAGE, useExportContext } from '../shared/useExportContext';
import { useFeedback } from '../shared/useFeedback';

export function PayslipShareButtons({ payslip }: { payslip: Payslip }): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const exportContext = useExportContext();
  const { runAction } = useFeedback();
  const [isPrinting, setIsPrinting] = useState(false);

  async function sharePdf(): Promise<void> {
    setIsPrinting(true);
    try {
      await shareExport(services, createPayslipPdf(exportContext, payslip));
    } finally {
      setIsPrinting(false);
    }
  }

  const shareText = (): Promise<void> =>
    services.sharing.shareText(createPayslipText(exportContext, payslip));

  return (
    <Columns>
      <Button
        label={t`PDF`}
        icon={FileText}
        variant="secondary"
        isBusy={isPrinting}
        onPress={() => runAction(sharePdf, t(EXPORT_FAILURE_MESSAGE))}
      />
      <Button
        label={t`Share text`}
        icon={Share}
        onPress={() => runAction(shareText, t`Could not open the share sheet`)}
      />
    </Columns>
  );
}

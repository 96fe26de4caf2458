import { useLingui } from '@lingui/react/macro';

import { listEquipment } from '../../database/equipment/listEquipment';
import { listWorkers } from '../../database/workers/listWorkers';
import { createEquipmentWorkbook } from '../../exports/workbook/createEquipmentWorkbook';
import { useServices } from '../../services/ServicesContext';
import { shareExport } from '../../storage/shareExport';
import { useDatabaseContext } from '../shared/StorageContext';
import { useToday } from '../shared/TodayProvider';
import { EXPORT_FAILURE_MESSAGE, useExportContext } from '../shared/useExportContext';
import { useFeedback } from '../shared/useFeedback';

/** Returns the function that opens the share sheet with a workbook of all equipment. */
export function useShareEquipmentList(): () => void {
  const { t } = useLingui();
  const services = useServices();
  const context = useDatabaseContext();
  const exportContext = useExportContext();
  const date = useToday();
  const { runAction } = useFeedback();
  return () =>
    runAction(async () => {
      const items = await listEquipment(context);
      const workers = await listWorkers(context);
      const workbook = await createEquipmentWorkbook(exportContext, { date, items, workers });
      await shareExport(services, workbook);
    }, t(EXPORT_FAILURE_MESSAGE));
}

import { useLingui } from '@lingui/react/macro';

import { getLocalDate } from '../../domain/clock';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import type { BackupSummary } from '../../storage/backup/inspectBackup';
import { useConfirm } from '../../ui/useConfirm';

export function useConfirmRestore(): (summary: BackupSummary) => Promise<boolean> {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const confirm = useConfirm();
  return ({ createdAt }) => {
    const date = formatDate(getLocalDate(clock, createdAt), 'withYear');
    return confirm({
      title: t`Replace everything on this phone?`,
      message: t`Anything that is not in the backup from ${date} will be lost. This cannot be undone.`,
      confirmLabel: t`Replace`,
      isDestructive: true,
    });
  };
}

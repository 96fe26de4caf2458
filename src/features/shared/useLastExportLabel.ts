import { useLingui } from '@lingui/react/macro';

import { useSettings } from './SettingsProvider';
import { useToday } from './TodayProvider';
import { getLocalDate } from '../../domain/clock';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';

export function useLastExportLabel(): string {
  const { t } = useLingui();
  const { formatRelativeDate } = useFormatter();
  const { clock } = useServices();
  const { lastBackupAt } = useSettings();
  const today = useToday();
  if (lastBackupAt === null) {
    return t`No backup yet`;
  }
  const date = formatRelativeDate(getLocalDate(clock, lastBackupAt), today);
  return t`Last export: ${date}`;
}

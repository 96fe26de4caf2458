import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Drill from 'lucide-react-native/icons/drill';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { HomeData } from './loadHome';
import { MenuTile, type MenuTileProps } from './MenuTile';
import { getLocalDate } from '../../domain/clock';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import { Columns } from '../../ui/Columns';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { useSettings } from '../shared/SettingsProvider';

export function HomeMenu({ data }: { data: HomeData }): ReactNode {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const { formatDate, formatHours, formatMoney } = useFormatter();
  const { clock } = useServices();
  const { lastBackupAt } = useSettings();
  const { activeWorkerCount, absenceCount, openPeriodCount } = data;
  const { itemCount } = data.equipment;
  const entryCount = data.adjustmentCount + absenceCount;
  const backupDate = lastBackupAt === null ? null : formatDate(getLocalDate(clock, lastBackupAt));

  const tiles: MenuTileProps[] = [
    {
      icon: Users,
      tone: 'primary',
      title: t`Workers`,
      caption: t`${plural(activeWorkerCount, { one: '# active', other: '# active' })}`,
      onPress: () => navigate('Workers'),
    },
    {
      ...ENTRY_ICONS.shift,
      title: t`Shift log`,
      caption: formatHours(data.workedMinutes),
      onPress: () => navigate('ShiftLog'),
    },
    {
      ...ENTRY_ICONS.piecework,
      title: t`Piecework`,
      caption: formatMoney(data.pieceAmount),
      onPress: () => navigate('Piecework'),
    },
    {
      ...ENTRY_ICONS.advance,
      title: t`Adjustments`,
      caption: t`${entryCount} this period`,
      onPress: () => navigate('Adjustments'),
    },
    {
      icon: CalendarDays,
      tone: 'info',
      title: t`Time sheet`,
      caption: t`${plural(absenceCount, { one: '# absence', other: '# absences' })}`,
      onPress: () => navigate('TimeSheet'),
    },
    {
      icon: BookOpen,
      tone: 'primary',
      title: t`Payroll journal`,
      caption: t`${plural(openPeriodCount, { one: '# open period', other: '# open periods' })}`,
      onPress: () => navigate('PayrollJournal'),
    },
    {
      icon: Drill,
      tone: 'warning',
      title: t`Equipment`,
      caption: t`${plural(itemCount, { one: '# item', other: '# items' })}`,
      onPress: () => navigate('Equipment', {}),
    },
    {
      icon: Settings,
      title: t`Settings`,
      caption: backupDate ? t`Backup: ${backupDate}` : t`No backup yet`,
      onPress: () => navigate('Settings'),
    },
  ];

  return (
    <Columns gap={10}>
      {tiles.map((tile) => (
        <MenuTile key={tile.title} {...tile} caption={data.hasWorkers ? tile.caption : null} />
      ))}
    </Columns>
  );
}

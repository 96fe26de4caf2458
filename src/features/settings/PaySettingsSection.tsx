import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coins from 'lucide-react-native/icons/coins';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { PERIOD_TYPE_LABELS } from './settingsLabels';
import { SettingsRow } from './SettingsRow';
import { WEEKDAYS } from './weekdays';
import { getNearestPeriod } from '../../database/periods/getPeriod';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { RowCard } from '../../ui/Card';
import { Section } from '../../ui/list/SectionHeader';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { useSettings } from '../shared/SettingsProvider';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { usePeriodLabel } from '../shared/usePeriodLabel';

export function PaySettingsSection(): ReactNode {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const { formatDate, formatDecimal, formatHours } = useFormatter();
  const formatPeriod = usePeriodLabel();
  const currentPeriod = useDatabaseQuery(getNearestPeriod, useToday()).data;
  const settings = useSettings();
  const { workdaysPerMonth } = settings;
  const { symbol, decimals } = settings.currency;
  const hours = formatHours(settings.overtimeAfterMinutes);
  const multiplier = formatDecimal(settings.overtimeMultiplierHundredths, 2);
  const dayOffNames = WEEKDAYS.filter(({ weekday }) => settings.daysOff.includes(weekday)).map(
    ({ date }) => formatDate(date, 'weekday'),
  );

  return (
    <Section title={t`Business and pay`}>
      <RowCard>
        <SettingsRow
          icon={Store}
          tone="warning"
          title={t`Business name`}
          subtitle={settings.businessName ?? t`Not set`}
          onPress={() => navigate('BusinessNameForm')}
        />
        <SettingsRow
          icon={Coins}
          tone="warning"
          title={t`Currency`}
          subtitle={joinDetails(
            symbol,
            t`${plural(decimals, { one: '# decimal place', other: '# decimal places' })}`,
          )}
          onPress={() => navigate('CurrencyForm')}
        />
        <SettingsRow
          icon={CalendarRange}
          tone="info"
          title={t`Pay period`}
          subtitle={joinDetails(
            t(PERIOD_TYPE_LABELS[settings.periodType]),
            currentPeriod && formatPeriod(currentPeriod),
          )}
          onPress={() => navigate('PeriodScheduleForm')}
        />
        <SettingsRow
          {...ENTRY_ICONS.shift}
          title={t`Overtime and workdays`}
          subtitle={joinDetails(
            t`× ${multiplier} after ${hours}`,
            t`${plural(workdaysPerMonth, { one: '# workday', other: '# workdays' })}`,
          )}
          onPress={() => navigate('PayRulesForm')}
        />
        <SettingsRow
          icon={CalendarOff}
          tone="info"
          title={t`Days off`}
          subtitle={dayOffNames.join(', ') || t`No days off`}
          onPress={() => navigate('DaysOffForm')}
        />
        <SettingsRow
          {...ENTRY_ICONS.piecework}
          title={t`Work types`}
          subtitle={t`Units and prices for piecework`}
          onPress={() => navigate('WorkTypes')}
        />
      </RowCard>
    </Section>
  );
}

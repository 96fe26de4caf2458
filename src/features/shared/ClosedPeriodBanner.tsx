import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useDatabaseQuery } from './useDatabaseQuery';
import { getNearestPeriod } from '../../database/periods/getPeriod';
import { type CalendarDate, containsDate } from '../../domain/dates';
import { Banner } from '../../ui/Banner';

export function ClosedPeriodBanner({ periodId }: { periodId: string }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Banner
      tone="neutral"
      icon={Lock}
      message={t`This period is closed and read-only`}
      onPress={() => navigation.navigate('PeriodDetail', { periodId })}
    />
  );
}

/** For entry forms: shows the banner while `date` lies in a closed period. */
export function ClosedDateBanner({ date }: { date: CalendarDate }): ReactNode {
  const period = useDatabaseQuery(getNearestPeriod, date).data;
  return (
    period?.status === 'closed' &&
    containsDate(period, date) && <ClosedPeriodBanner periodId={period.id} />
  );
}

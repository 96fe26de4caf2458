import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';

export function RemovedPeriodScreen({ title }: { title: string }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={CalendarX}
        tone="neutral"
        title={t`This period no longer exists`}
        message={t`The period length was changed. All entries are in the new periods.`}
        action={{
          label: t`Payroll journal`,
          onPress: () => navigation.dispatch(StackActions.popTo('PayrollJournal')),
        }}
      />
    </Screen>
  );
}

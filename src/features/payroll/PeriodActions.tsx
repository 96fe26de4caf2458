import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { usePeriodStatusActions } from './usePeriodStatusActions';
import type { PeriodPayroll } from '../../domain/pay/payroll';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';

/** The main action comes last: Close while the period is open, then Payments. */
export function PeriodActions({ payroll }: { payroll: PeriodPayroll }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { confirmClose, confirmReopen } = usePeriodStatusActions();
  const { period, lines } = payroll;
  const isOpen = period.status === 'open';
  return (
    <Columns>
      {!isOpen && (
        <Button
          label={t`Reopen`}
          icon={LockOpen}
          variant="secondary"
          onPress={() => confirmReopen(payroll)}
        />
      )}
      {lines.length > 0 && (
        <Button
          label={t`Payments`}
          icon={Banknote}
          variant={isOpen ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Payments', { periodId: period.id })}
        />
      )}
      {isOpen && (
        <Button label={t`Close period`} icon={Lock} onPress={() => confirmClose(period)} />
      )}
    </Columns>
  );
}

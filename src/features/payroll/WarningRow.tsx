import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';

import type { PayWarning } from '../../domain/pay/payWarnings';
import type { Period } from '../../domain/records';
import type { NamedWorker } from '../../domain/workers/workerNames';
import { useFormatter } from '../../i18n/FormatterProvider';
import { ListRow, type ListRowProps } from '../../ui/list/ListRow';
import { useNetValue } from '../shared/useNetValue';
import type { Labeled } from '../shared/useWorkerDirectory';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type WarningRowProps = { warning: PayWarning; worker: Labeled<NamedWorker>; period: Period };

/** Opens the record that caused `warning`. */
export function WarningRow({ warning, worker, period }: WarningRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatHours } = useFormatter();
  const navigation = useNavigation();
  const getNetValue = useNetValue();
  const workerId = worker.id;
  const rowProps = match<PayWarning, Partial<ListRowProps>>(warning)
    .with({ kind: 'negativeNet' }, ({ net }) => ({
      ...getNetValue(net),
      onPress: () => navigation.navigate('Payslip', { periodId: period.id, workerId }),
    }))
    .with({ kind: 'nothingLogged' }, () => ({
      subtitle: t`No shift, piecework or absence`,
      onPress: () => navigation.navigate('WorkerDetail', { workerId, date: period.startDate }),
    }))
    .with({ kind: 'zeroRate' }, ({ rateId }) => ({
      subtitle: t`Worked time earns nothing`,
      onPress: () => navigation.navigate('RateForm', { workerId, rateId }),
    }))
    .with({ kind: 'zeroPrice' }, ({ pieceEntryId, date }) => ({
      subtitle: formatDate(date, 'withLongWeekday'),
      onPress: () => navigation.navigate('PieceEntryForm', { pieceEntryId }),
    }))
    .with({ kind: 'longShift' }, ({ shiftId, date, workedMinutes }) => ({
      subtitle: formatDate(date, 'withLongWeekday'),
      value: formatHours(workedMinutes),
      onPress: () => navigation.navigate('ShiftForm', { shiftId }),
    }))
    .exhaustive();
  return (
    <ListRow
      {...rowProps}
      leading={<WorkerAvatar worker={worker} />}
      title={worker.label}
      hasChevron
    />
  );
}

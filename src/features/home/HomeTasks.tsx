import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import type { HomeData } from './loadHome';
import type { PendingPeriods } from '../../database/payroll/pendingPeriods';
import { joinDetails } from '../../i18n/joinDetails';
import { joinNames } from '../../i18n/joinNames';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { usePeriodLabel } from '../shared/usePeriodLabel';

/** What needs the owner's attention now. */
export function HomeTasks({ data }: { data: HomeData }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatPeriod = usePeriodLabel();
  const { loggedWorkerCount, pastOpenPeriods, unpaidPeriods } = data;
  const { unknownLocationCount, unknownLocationNames } = data.equipment;
  const unpaidWorkerCount = unpaidPeriods?.unpaidWorkerCount ?? 0;

  // Shifts earn nothing when every worker is paid by the piece.
  const isPieceworkOnly =
    data.pieceWorkerCount > 0 && data.pieceWorkerCount === data.activeWorkerCount;
  const entryAction = isPieceworkOnly
    ? { label: t`Tally`, onPress: () => navigation.navigate('QuickPieceEntry', {}) }
    : { label: t`Log day`, onPress: () => navigation.navigate('BatchShiftEntry', {}) };

  function describePeriods({ latestPeriod, periodCount }: PendingPeriods): string {
    const earlierCount = periodCount - 1;
    return joinDetails(
      formatPeriod(latestPeriod),
      earlierCount > 0 &&
        t`${plural(earlierCount, { one: '# earlier period too', other: '# earlier periods too' })}`,
    );
  }

  return (
    <RowCard>
      {data.hasWorkers ? (
        <ListRow
          leading={<IconTile icon={CheckCheck} tone="primary" />}
          title={t`Today’s crew`}
          subtitle={
            loggedWorkerCount === 0
              ? t`Nothing logged yet`
              : t`${plural(loggedWorkerCount, { one: '# worker logged', other: '# workers logged' })}`
          }
          trailing={<Button {...entryAction} isCompact />}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={Download} />}
          title={t`Restore a backup`}
          subtitle={t`Moving from another phone?`}
          hasChevron
          onPress={() => navigation.navigate('Restore')}
        />
      )}
      {pastOpenPeriods && (
        <ListRow
          leading={<IconTile icon={LockOpen} tone="info" />}
          title={t`Period ready to close`}
          subtitle={describePeriods(pastOpenPeriods)}
          hasChevron
          onPress={() =>
            navigation.navigate('PeriodDetail', { periodId: pastOpenPeriods.latestPeriod.id })
          }
        />
      )}
      {unpaidPeriods && (
        <ListRow
          leading={<IconTile icon={Banknote} tone="warning" />}
          title={t`${plural(unpaidWorkerCount, { one: '# worker not paid yet', other: '# workers not paid yet' })}`}
          subtitle={describePeriods(unpaidPeriods)}
          hasChevron
          onPress={() =>
            navigation.navigate('Payments', { periodId: unpaidPeriods.latestPeriod.id })
          }
        />
      )}
      {unknownLocationCount > 0 && (
        <ListRow
          leading={<IconTile icon={MapPin} tone="warning" />}
          title={t`${plural(unknownLocationCount, { one: '# item, location unknown', other: '# items, location unknown' })}`}
          subtitle={joinNames(unknownLocationNames, unknownLocationCount)}
          hasChevron
          onPress={() => navigation.navigate('Equipment', { onlyUnknownLocation: true })}
        />
      )}
    </RowCard>
  );
}

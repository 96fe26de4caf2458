import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useMemo } from 'react';

import { RemovedPeriodScreen } from './RemovedPeriodScreen';
import { usePeriodStatusActions } from './usePeriodStatusActions';
import { WarningRow } from './WarningRow';
import { getPeriodDetail } from '../../database/payroll/getPeriodDetail';
import type { PayWarning } from '../../domain/pay/payWarnings';
import type { RouteProps } from '../../routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { GroupedList } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { usePeriodLabel } from '../shared/usePeriodLabel';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

/** In the order of the sections. */
const SECTION_TITLES: Record<PayWarning['kind'], MessageDescriptor> = {
  negativeNet: msg`Deductions exceed earnings`,
  zeroRate: msg`Pay rate is zero`,
  zeroPrice: msg`Piecework price is zero`,
  longShift: msg`Very long shift`,
  nothingLogged: msg`Nothing logged yet`,
};

export function PeriodReviewScreen({ navigation, route }: RouteProps<'PeriodReview'>): ReactNode {
  const { t } = useLingui();
  const formatPeriod = usePeriodLabel();
  const { confirmClose } = usePeriodStatusActions();
  const query = useDatabaseQuery(getPeriodDetail, route.params.periodId);
  const detail = query.data;
  const workers = useMemo(() => detail?.lines.map(({ worker }) => worker), [detail]);
  const { getWorker } = useWorkerDirectory(workers);

  const title = t`Things to check`;
  if (detail === undefined) {
    return <QueryFallback title={title} query={query} />;
  }
  if (detail === null) {
    return <RemovedPeriodScreen title={title} />;
  }

  const { period } = detail;
  const dates = formatPeriod(period);
  const warnings = [...detail.warnings].sort(
    (first, second) => getWorker(first.workerId).sortIndex - getWorker(second.workerId).sortIndex,
  );
  const sections = Object.entries(SECTION_TITLES).map(([kind, sectionTitle]) => ({
    key: kind,
    header: { title: t(sectionTitle) },
    items: warnings.filter((warning) => warning.kind === kind),
  }));
  return (
    <Screen
      title={title}
      layout="fixed"
      footer={
        period.status === 'open' && (
          <Button
            label={t`Close period`}
            icon={Lock}
            onPress={() => confirmClose(period, navigation.goBack)}
          />
        )
      }
    >
      <GroupedList
        header={
          warnings.length > 0 && (
            <Banner
              tone="neutral"
              icon={Info}
              message={t`These look unusual in ${dates}. If they are right, you can close anyway.`}
            />
          )
        }
        sections={sections}
        getKey={(warning) => JSON.stringify(warning)}
        renderItem={(warning) => (
          <WarningRow warning={warning} worker={getWorker(warning.workerId)} period={period} />
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title={t`Nothing left to check`}
            message={t`Nothing looks unusual in ${dates}.`}
          />
        }
      />
    </Screen>
  );
}

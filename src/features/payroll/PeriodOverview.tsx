import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { PeriodTotalsCard } from './PeriodTotalsCard';
import type { PeriodDetail } from '../../database/payroll/getPeriodDetail';
import type { CalendarDate } from '../../domain/dates';
import { Banner } from '../../ui/Banner';
import { useSettings } from '../shared/SettingsProvider';
import { usePeriodStepActions } from '../shared/usePeriodStepActions';

type PeriodOverviewProps = { detail: PeriodDetail; onSelectDate: (date: CalendarDate) => void };

/** What Period detail shows above its table. */
export function PeriodOverview({ detail, onSelectDate }: PeriodOverviewProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const stepActions = usePeriodStepActions({ position: detail.position, onSelectDate });
  const { id: periodId, closedAt } = detail.period;
  const warningCount = detail.warnings.length;
  return (
    <>
      <PeriodTotalsCard payroll={detail} stepActions={stepActions} />
      {warningCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t`${plural(warningCount, { one: '# thing to check before closing', other: '# things to check before closing' })}`}
          onPress={() => navigation.navigate('PeriodReview', { periodId })}
        />
      )}
      {closedAt !== null && (lastBackupAt ?? 0) < closedAt && (
        <Banner
          tone="info"
          icon={DatabaseBackup}
          message={t`Back up to keep this payroll safe`}
          onPress={() => navigation.navigate('Backup')}
        />
      )}
    </>
  );
}

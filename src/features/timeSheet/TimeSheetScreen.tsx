import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { TimeSheetLegend } from './TimeSheetLegend';
import { TimeSheetTable } from './TimeSheetTable';
import { getTimeSheet } from '../../database/timeSheet/getTimeSheet';
import type { DatabaseContext } from '../../database/transaction';
import type { TimeSheet } from '../../domain/entries/buildTimeSheet';
import type { Period } from '../../domain/records';
import { Screen } from '../../ui/screen/Screen';
import { NoWorkersState } from '../shared/NoWorkersState';
import { PeriodStepper } from '../shared/PeriodStepper';
import { QueryFallback } from '../shared/QueryFallback';
import { useExportMenu } from '../shared/useExportMenu';
import { usePeriodQuery } from '../shared/usePeriodQuery';

// In a shorter window, or with larger text, a pinned legend would leave too few rows in view.
const MIN_HEIGHT_FOR_PINNED_LEGEND = 720;

function loadTimeSheet(context: DatabaseContext, period: Period): Promise<TimeSheet> {
  return getTimeSheet(context, period.id);
}

export function TimeSheetScreen(): ReactNode {
  const { t } = useLingui();
  const { height, fontScale } = useWindowDimensions();
  const query = usePeriodQuery(loadTimeSheet);
  const exportMenu = useExportMenu(query.data?.position.period ?? null);
  const title = t`Time sheet`;
  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }

  const { position, dates, rows } = query.data;
  const hasRows = rows.length > 0;
  const isLegendPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_LEGEND;
  return (
    <Screen
      title={title}
      layout={hasRows ? 'fixed' : 'scroll'}
      headerAction={hasRows ? exportMenu.openAction : undefined}
      footer={hasRows && isLegendPinned && <TimeSheetLegend isPinned />}
    >
      <PeriodStepper position={position} onSelectDate={query.selectDate} />
      {hasRows ? (
        <TimeSheetTable
          key={position.period.id}
          dates={dates}
          rows={rows}
          footer={!isLegendPinned && <TimeSheetLegend />}
        />
      ) : (
        <NoWorkersState title={t`No workers in this period`} />
      )}
      {exportMenu.sheet}
    </Screen>
  );
}

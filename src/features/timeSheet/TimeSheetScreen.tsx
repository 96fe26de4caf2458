import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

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

function loadTimeSheet(context: DatabaseContext, period: Period): Promise<TimeSheet> {
  return getTimeSheet(context, period.id);
}

export function TimeSheetScreen(): ReactNode {
  const { t } = useLingui();
  const query = usePeriodQuery(loadTimeSheet);
  const exportMenu = useExportMenu(query.data?.position.period ?? null);
  const title = t`Time sheet`;
  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }

  const { position, dates, rows } = query.data;
  const hasRows = rows.length > 0;
  return (
    <Screen
      title={title}
      layout={hasRows ? 'fixed' : 'scroll'}
      headerAction={hasRows ? exportMenu.openAction : undefined}
    >
      <PeriodStepper position={position} onSelectDate={query.selectDate} />
      {hasRows ? (
        <TimeSheetTable key={position.period.id} dates={dates} rows={rows} />
      ) : (
        <NoWorkersState title={t`No workers in this period`} />
      )}
      {exportMenu.sheet}
    </Screen>
  );
}

import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { AdjustmentForm } from './AdjustmentForm';
import { ADJUSTMENT_TEXTS } from './adjustmentTexts';
import { CarriedDebtDetail } from './CarriedDebtDetail';
import { type AdjustmentFormData, loadAdjustmentForm } from './loadAdjustmentForm';
import { hasSelectableWorker } from '../../domain/workers/selectableWorkers';
import type { RouteProps } from '../../routes';
import { NoWorkersFormScreen } from '../shared/NoWorkersFormScreen';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

function AdjustmentEditor({ initialData }: { initialData: AdjustmentFormData }): ReactNode {
  // The reload after a deletion has no record, and would turn the closing screen into a new form.
  const [data] = useState(initialData);
  const { adjustment, sourcePeriod, workers } = data;
  return adjustment && sourcePeriod ? (
    <CarriedDebtDetail debt={adjustment} sourcePeriod={sourcePeriod} workers={workers} />
  ) : (
    <AdjustmentForm data={data} />
  );
}

export function AdjustmentFormScreen({ route }: RouteProps<'AdjustmentForm'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadAdjustmentForm, route.params);
  const { kind, adjustmentId, absenceGroupId } = route.params;
  const { editTitle, newTitle } = ADJUSTMENT_TEXTS[kind];
  const title = t(adjustmentId || absenceGroupId ? editTitle : newTitle);
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  if (!hasSelectableWorker(query.data)) {
    return <NoWorkersFormScreen title={title} />;
  }
  return <AdjustmentEditor initialData={query.data} />;
}

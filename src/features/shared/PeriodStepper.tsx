import type { ReactNode } from 'react';

import { ClosedPeriodBanner } from './ClosedPeriodBanner';
import { usePeriodLabel } from './usePeriodLabel';
import { type PeriodStepProps, usePeriodStepActions } from './usePeriodStepActions';
import { Stepper } from '../../ui/Stepper';

export function PeriodStepper(props: PeriodStepProps): ReactNode {
  const formatPeriod = usePeriodLabel();
  const stepActions = usePeriodStepActions(props);
  const { period } = props.position;
  return (
    <>
      <Stepper label={formatPeriod(period)} {...stepActions} />
      {period.status === 'closed' && <ClosedPeriodBanner periodId={period.id} />}
    </>
  );
}

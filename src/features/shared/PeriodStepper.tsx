import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ClosedPeriodBanner } from './ClosedPeriodBanner';
import { usePeriodLabel } from './usePeriodLabel';
import type { PeriodPosition } from '../../database/periods/getPeriodPosition';
import { addDays, type CalendarDate } from '../../domain/dates';
import { Stepper } from '../../ui/Stepper';

type PeriodStepperProps = {
  position: PeriodPosition;
  onSelectDate: (date: CalendarDate) => void;
  /** False on the screen that the closed-period banner links to. */
  hasBanner?: boolean;
};

export function PeriodStepper({
  position,
  onSelectDate,
  hasBanner = true,
}: PeriodStepperProps): ReactNode {
  const { t } = useLingui();
  const formatPeriod = usePeriodLabel();
  const { period, hasPrevious, hasNext } = position;
  return (
    <>
      <Stepper
        label={formatPeriod(period)}
        previous={{
          label: t`Previous period`,
          isDisabled: !hasPrevious,
          onPress: () => onSelectDate(addDays(period.startDate, -1)),
        }}
        next={{
          label: t`Next period`,
          isDisabled: !hasNext,
          onPress: () => onSelectDate(addDays(period.endDate, 1)),
        }}
      />
      {hasBanner && period.status === 'closed' && <ClosedPeriodBanner periodId={period.id} />}
    </>
  );
}

import { useLingui } from '@lingui/react/macro';

import type { PeriodPosition } from '../../database/periods/getPeriodPosition';
import { addDays, type CalendarDate } from '../../domain/dates';
import type { StepActions } from '../../ui/Stepper';

export type PeriodStepProps = {
  position: PeriodPosition;
  onSelectDate: (date: CalendarDate) => void;
};

export function usePeriodStepActions({ position, onSelectDate }: PeriodStepProps): StepActions {
  const { t } = useLingui();
  const { period, hasPrevious, hasNext } = position;
  return {
    previous: {
      label: t`Previous period`,
      isDisabled: !hasPrevious,
      onPress: () => onSelectDate(addDays(period.startDate, -1)),
    },
    next: {
      label: t`Next period`,
      isDisabled: !hasNext,
      onPress: () => onSelectDate(addDays(period.endDate, 1)),
    },
  };
}

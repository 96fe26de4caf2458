import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { useIsCompact } from './useIsCompact';
import { useUnitPriceLabel } from './useUnitPriceLabel';
import type { CalendarDate } from '../../domain/dates';
import type { Worker, WorkType } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { RowCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { useToday } from '../shared/TodayProvider';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type FixedChoiceCardProps = {
  worker: Worker | undefined;
  workType: WorkType | null;
  date: CalendarDate;
  onPress: () => void;
};

/** Shows what stays between entries: `worker` if given, otherwise `workType`. A chip when compact. */
export function FixedChoiceCard({
  worker,
  workType,
  date,
  onPress,
}: FixedChoiceCardProps): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDate } = useFormatter();
  const formatUnitPrice = useUnitPriceLabel();
  const today = useToday();
  const isCompact = useIsCompact();
  const title = (worker ?? workType)?.name ?? t`Choose a work type`;
  const detail = worker ? `#${worker.number}` : workType && formatUnitPrice(workType);
  if (isCompact) {
    return (
      <Chip
        label={joinDetails(title, worker && detail)}
        trailingIcon={ChevronDown}
        onPress={onPress}
      />
    );
  }
  return (
    <RowCard>
      <ListRow
        leading={
          worker ? <WorkerAvatar worker={worker} /> : <IconTile {...ENTRY_ICONS.piecework} />
        }
        title={title}
        subtitle={joinDetails(detail, formatRelativeDate(date, today))}
        trailing={<Icon icon={ChevronDown} size={18} />}
        onPress={onPress}
      />
    </RowCard>
  );
}

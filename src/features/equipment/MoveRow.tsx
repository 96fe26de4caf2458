import { useLingui } from '@lingui/react/macro';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import type { MoveListItem } from '../../database/equipment/getEquipment';
import { isSameLocation } from '../../domain/equipment/locations';
import { joinDetails } from '../../i18n/joinDetails';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';

type MoveRowProps = {
  move: MoveListItem;
  dateText: string;
  isLatest: boolean;
  getWorker: (workerId: string) => { label: string };
};

export function MoveRow({ move, dateText, isLatest, getWorker }: MoveRowProps): ReactNode {
  const { t } = useLingui();
  const { fromLocation, toLocation, fromWorkerId, toWorkerId } = move;
  const fromWorkerName = fromWorkerId && getWorker(fromWorkerId).label;
  const workerName = toWorkerId && getWorker(toWorkerId).label;
  const isLocationChanged = !isSameLocation(fromLocation, toLocation);
  const isWorkerChanged = fromWorkerId !== toWorkerId;

  function describeLocation(): string {
    if (isLocationChanged) {
      const unknown = t({ message: 'Unknown', context: 'location' });
      return `${fromLocation || unknown} → ${toLocation || unknown}`;
    }
    return joinDetails(isWorkerChanged ? t`Handed over` : t`Status changed`, toLocation);
  }

  function describeWorker(): string {
    if (isWorkerChanged) {
      return `${fromWorkerName ?? t`Nobody`} → ${workerName ?? t`Nobody`}`;
    }
    return workerName === null ? t`Nobody responsible` : t`Stays with ${workerName}`;
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={isLocationChanged || isWorkerChanged ? ArrowRightLeft : Tag}
          tone={isLatest ? 'primary' : 'neutral'}
        />
      }
      title={describeLocation()}
      subtitle={describeWorker()}
      detail={move.note}
      valueCaption={dateText}
    />
  );
}

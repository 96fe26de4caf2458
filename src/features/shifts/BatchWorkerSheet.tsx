import { useLingui } from '@lingui/react/macro';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { ShiftBatchRow, WorkerEdit } from './shiftBatchDraft';
import { ShiftTimesSheet } from './ShiftTimesSheet';
import { ABSENCE_KINDS, type ShiftTimes } from '../../domain/records';
import { hasSameTimes } from '../../domain/shifts/shiftLength';
import { useFormatter } from '../../i18n/FormatterProvider';
import { ABSENCE_KIND_LABELS } from '../../i18n/labels';
import { RowCard } from '../../ui/Card';
import { FieldLayout } from '../../ui/form/FieldLayout';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { RadioRow } from '../../ui/list/RadioRow';
import { ENTRY_ICONS } from '../shared/entryIcons';

type BatchWorkerSheetProps = {
  row: ShiftBatchRow;
  crewTimes: ShiftTimes;
  onEdit: (edit: WorkerEdit) => void;
  onClose: () => void;
};

export function BatchWorkerSheet({
  row,
  crewTimes,
  onEdit,
  onClose,
}: BatchWorkerSheetProps): ReactNode {
  const { t } = useLingui();
  const { formatShiftTimes } = useFormatter();

  function applyEdit(edit: WorkerEdit): void {
    onEdit(edit);
    onClose();
  }

  return (
    <ShiftTimesSheet
      title={row.worker.label}
      times={row.times}
      onClose={onClose}
      onChange={(times) =>
        onEdit({ choice: 'shift', times: hasSameTimes(times, crewTimes) ? 'crew' : times })
      }
    >
      {row.hasOwnTimes && (
        <RowCard>
          <ListRow
            leading={<IconTile icon={Users} tone="primary" />}
            title={t`Crew’s times`}
            subtitle={formatShiftTimes(crewTimes)}
            hasChevron
            onPress={() => applyEdit({ choice: 'shift', times: 'crew' })}
          />
        </RowCard>
      )}
      <FieldLayout label={t`Or mark absent`}>
        <RowCard>
          {ABSENCE_KINDS.map((kind) => (
            <RadioRow
              key={kind}
              leading={<IconTile {...ENTRY_ICONS[kind]} />}
              title={t(ABSENCE_KIND_LABELS[kind])}
              isSelected={row.choice === kind}
              onPress={() => applyEdit({ choice: kind })}
            />
          ))}
        </RowCard>
      </FieldLayout>
    </ShiftTimesSheet>
  );
}

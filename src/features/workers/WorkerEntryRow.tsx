import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';

import type { WorkerEntry } from '../../database/entries/listWorkerEntries';
import { useFormatter } from '../../i18n/FormatterProvider';
import { ABSENCE_KIND_LABELS, ADJUSTMENT_KIND_LABELS } from '../../i18n/labels';
import { IconTile } from '../../ui/IconTile';
import { AbsenceRow } from '../shared/AbsenceRow';
import { AdjustmentRow } from '../shared/AdjustmentRow';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { PieceEntryRow } from '../shared/PieceEntryRow';
import { ShiftRow } from '../shared/ShiftRow';

export function WorkerEntryRow({ entry }: { entry: WorkerEntry }): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatDateRange, formatShiftTimes } = useFormatter();
  const dateText = formatDate(entry.date, 'withWeekday');
  return match(entry)
    .with({ type: 'shift' }, (shift) => (
      <ShiftRow
        shift={shift}
        leading={<IconTile {...ENTRY_ICONS.shift} />}
        title={formatShiftTimes(shift)}
        subtitle={dateText}
      />
    ))
    .with({ type: 'pieceEntry' }, (pieceEntry) => (
      <PieceEntryRow
        entry={pieceEntry}
        leading={<IconTile {...ENTRY_ICONS.piecework} />}
        title={pieceEntry.workTypeName}
        subtitle={dateText}
      />
    ))
    .with({ type: 'adjustment' }, (adjustment) => (
      <AdjustmentRow
        adjustment={adjustment}
        leading={<IconTile {...ENTRY_ICONS[adjustment.kind]} />}
        title={t(ADJUSTMENT_KIND_LABELS[adjustment.kind])}
        subtitle={dateText}
      />
    ))
    .with({ type: 'absence' }, (absence) => (
      <AbsenceRow
        absence={absence}
        leading={<IconTile {...ENTRY_ICONS[absence.kind]} />}
        title={t(ABSENCE_KIND_LABELS[absence.kind])}
        subtitle={absence.days.length > 1 ? formatDateRange(absence) : dateText}
      />
    ))
    .exhaustive();
}

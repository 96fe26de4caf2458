import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PIECE_ENTRY_DELETION } from './entryDeletions';
import { useUndoableDelete } from './useUndoableDelete';
import type { NamedPieceEntry } from '../../domain/pay/payrollRecords';
import { useFormatter } from '../../i18n/FormatterProvider';
import { DeletableRow } from '../../ui/list/DeletableRow';
import type { ListRowProps } from '../../ui/list/ListRow';

type PieceEntryRowProps = Pick<ListRowProps, 'leading' | 'title' | 'subtitle'> & {
  entry: NamedPieceEntry;
};

export function PieceEntryRow({ entry, ...rowProps }: PieceEntryRowProps): ReactNode {
  const { formatMoney, formatQuantity } = useFormatter();
  const navigation = useNavigation();
  const deleteEntry = useUndoableDelete(PIECE_ENTRY_DELETION);
  const quantity = formatQuantity(entry.quantityThousandths, entry.unit);
  return (
    <DeletableRow
      {...rowProps}
      detail={entry.note}
      value={formatMoney(entry.amount)}
      valueCaption={`${quantity} × ${formatMoney(entry.unitPrice)}`}
      onPress={() => navigation.navigate('PieceEntryForm', { pieceEntryId: entry.id })}
      onDelete={() => deleteEntry(entry.id)}
    />
  );
}

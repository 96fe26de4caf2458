import { type ReactNode, useState } from 'react';

import { ChoiceGrid, type GridProps } from './ChoiceGrid';
import type { Selection } from './quickEntryState';
import { listRecentWorkTypes } from '../../database/piecework/listRecentWorkTypes';
import { listPieceTotalsByWorkType } from '../../database/piecework/pieceTotals';
import type { DatabaseContext } from '../../database/transaction';
import type { PieceEntry, WorkType } from '../../domain/records';
import { filterBySearch } from '../../domain/text';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

async function loadWorkTypeTotals(
  context: DatabaseContext,
  workerDay: Pick<PieceEntry, 'date' | 'workerId'>,
): Promise<{ workType: WorkType; quantityThousandths: number }[]> {
  const totals = await listPieceTotalsByWorkType(context, workerDay);
  const quantities = new Map(totals.map((total) => [total.workTypeId, total.quantityThousandths]));
  return (await listRecentWorkTypes(context, workerDay.workerId)).map((workType) => ({
    workType,
    quantityThousandths: quantities.get(workType.id) ?? 0,
  }));
}

export function WorkTypeGrid({
  selection,
  ...gridProps
}: GridProps & { selection: Selection }): ReactNode {
  const { date, searchText } = gridProps;
  const query = useDatabaseQuery(loadWorkTypeTotals, { date, workerId: selection.workerId ?? '' });

  // Each entry changes the order by recency, but a tile must not move between two presses.
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const totals = query.data ?? [];
  if (orderedIds.length === 0 && totals.length > 0) {
    setOrderedIds(totals.map(({ workType }) => workType.id));
  }

  const choices = filterBySearch(totals, searchText ?? '', ({ workType }) => [workType.name])
    .map(({ workType, quantityThousandths }) => ({
      id: workType.id,
      title: workType.name,
      total: { quantityThousandths, unit: workType.unit },
      isSelected: workType.id === selection.workType?.id,
      changes: { workType },
    }))
    .sort((first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id));
  return <ChoiceGrid {...gridProps} query={query} choices={choices} />;
}

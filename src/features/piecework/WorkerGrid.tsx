import type { ReactNode } from 'react';

import { ChoiceGrid, type GridProps } from './ChoiceGrid';
import type { Selection } from './quickEntryState';
import { listPieceTotalsByWorker } from '../../database/piecework/pieceTotals';
import type { Worker } from '../../domain/records';
import { searchWorkers } from '../../domain/workers/workerNames';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

type WorkerGridProps = GridProps & { selection: Selection; workers: readonly Worker[] };

export function WorkerGrid({ selection, workers, ...gridProps }: WorkerGridProps): ReactNode {
  const { workType } = selection;
  const { date, searchText } = gridProps;
  const query = useDatabaseQuery(listPieceTotalsByWorker, { date, workTypeId: workType?.id ?? '' });
  const hasTotals = workType !== null && query.data !== undefined && !query.isPreviousData;
  const quantities = new Map(
    query.data?.map((total) => [total.workerId, total.quantityThousandths]),
  );
  const choices = searchWorkers(workers, searchText ?? '').map(({ id, name, number }) => ({
    id,
    title: name,
    detail: `#${number}`,
    total: hasTotals ? { quantityThousandths: quantities.get(id) ?? 0, unit: workType.unit } : null,
    isSelected: id === selection.workerId,
    changes: { workerId: id },
  }));
  return <ChoiceGrid {...gridProps} query={query} choices={choices} />;
}

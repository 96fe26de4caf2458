import type { ReactNode } from 'react';

import { NoWorkersState } from './NoWorkersState';
import type { Worker } from '../../domain/records';
import { Screen } from '../../ui/screen/Screen';

type WorkerChoice = { workers: readonly Worker[]; workerId: string | null };

/** A preset `workerId` counts even if that worker is archived. */
export function hasSelectableWorker({ workers, workerId }: WorkerChoice): boolean {
  return workerId !== null || workers.some(({ archivedAt }) => archivedAt === null);
}

/** Replaces an entry form while `hasSelectableWorker` is false. */
export function NoWorkersFormScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title} isForm>
      <NoWorkersState />
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { NoWorkersState } from './NoWorkersState';
import { Screen } from '../../ui/screen/Screen';

/** Replaces an entry form while `hasSelectableWorker` is false. */
export function NoWorkersFormScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title} isForm>
      <NoWorkersState />
    </Screen>
  );
}

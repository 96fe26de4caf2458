import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { QuickEntry } from './useQuickEntry';
import { Button } from '../../ui/Button';

type QuickEntryButtonProps = { quickEntry: QuickEntry; workerName: string | undefined };

/** Never disabled: a press can arrive before the render that would enable it. */
export function QuickEntryButton({ quickEntry, workerName }: QuickEntryButtonProps): ReactNode {
  const { t } = useLingui();
  const { selection, quantityText } = quickEntry.state.draft;

  function findMissingStep(): string | null {
    if (!selection.workerId) {
      return t`Choose a worker`;
    }
    if (!selection.workType) {
      return t`Choose a work type`;
    }
    return Number(quantityText) === 0 ? t`Enter the quantity` : null;
  }

  const missingStep = findMissingStep();
  return (
    <Button
      label={missingStep ?? t`Add for ${workerName}`}
      variant={missingStep ? 'secondary' : 'primary'}
      isSingleLine
      onPress={quickEntry.submitDraft}
    />
  );
}

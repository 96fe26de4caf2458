import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';

import type { QuickEntry } from './useQuickEntry';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';

const DOUBLE_TAP_INTERVAL_MS = 500;

type QuickEntryButtonProps = {
  quickEntry: QuickEntry;
  workerName: string | undefined;
  /** Called on a press while the draft lacks a worker or a work type. */
  onMissingChoice: () => void;
};

/** Never disabled: a press can arrive before the render that would enable it. */
export function QuickEntryButton({
  quickEntry,
  workerName,
  onMissingChoice,
}: QuickEntryButtonProps): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const queuedAtRef = useRef(0);
  const { selection, quantityText } = quickEntry.state.draft;

  function findMissingStep(): string | null {
    if (!selection.workType) {
      return t`Choose a work type`;
    }
    if (!selection.workerId) {
      return t`Choose a worker`;
    }
    return Number(quantityText) === 0 ? t`Enter the quantity` : null;
  }

  function handlePress(): void {
    const result = quickEntry.submitDraft();
    const isDoubleTap = clock.getTime() - queuedAtRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (result === 'queued') {
      queuedAtRef.current = clock.getTime();
    } else if (result === 'missingChoice' && !isDoubleTap) {
      onMissingChoice();
    }
  }

  const missingStep = findMissingStep();
  return (
    <Button
      label={missingStep ?? t`Add for ${workerName}`}
      variant={missingStep ? 'secondary' : 'primary'}
      isSingleLine
      onPress={handlePress}
    />
  );
}

import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { Equipment } from '../../domain/records';
import { toggleSelection } from '../../ui/list/selection';

export type ItemSelection = {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode. Deselects `ids` if all of them are selected, else selects them. */
  toggleIds: (ids: readonly string[]) => void;
  exitSelection: () => void;
};

/**
 * The selection lasts until `items` changes, so a saved move ends it and a canceled one keeps it.
 * Back exits selection mode before it leaves the screen.
 */
export function useItemSelection(items: readonly Equipment[] | undefined): ItemSelection {
  const [selection, setSelection] = useState<{ items: typeof items; ids: Set<string> } | null>(
    null,
  );
  const selectedIds = selection && selection.items === items ? selection.ids : null;
  const exitSelection = (): void => setSelection(null);
  usePreventRemove(selectedIds !== null, exitSelection);

  function toggleIds(ids: readonly string[]): void {
    setSelection({ items, ids: toggleSelection(selectedIds ?? new Set(), ids) });
  }

  return { selectedIds, toggleIds, exitSelection };
}

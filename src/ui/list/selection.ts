import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

function areAllSelected(selectedIds: ReadonlySet<string>, ids: readonly string[]): boolean {
  return ids.every((id) => selectedIds.has(id));
}

/** Deselects `ids` if all of them are selected, else selects them. */
export function toggleSelection(
  selectedIds: ReadonlySet<string>,
  ids: readonly string[],
): Set<string> {
  const nextIds = new Set([...selectedIds, ...ids]);
  if (areAllSelected(selectedIds, ids)) {
    ids.forEach((id) => nextIds.delete(id));
  }
  return nextIds;
}

/** Returns the label of the control that calls `toggleSelection` with the same arguments. */
export function getToggleAllLabel(
  selectedIds: ReadonlySet<string>,
  ids: readonly string[],
): MessageDescriptor {
  return areAllSelected(selectedIds, ids) ? msg`Select none` : msg`Select all`;
}

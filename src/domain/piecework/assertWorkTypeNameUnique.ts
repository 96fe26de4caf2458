import type { WorkType } from '../records';
import { getComparisonKey } from '../text';
import { ValidationError } from '../ValidationError';

/** Archived work types keep their names, so that bringing one back never creates a duplicate. */
export function assertWorkTypeNameUnique(workType: WorkType, workTypes: readonly WorkType[]): void {
  const nameKey = getComparisonKey(workType.name);
  const duplicate = workTypes.find(
    ({ id, name }) => id !== workType.id && getComparisonKey(name) === nameKey,
  );
  if (duplicate) {
    throw new ValidationError({
      code: 'duplicateWorkTypeName',
      name: duplicate.name,
      isArchived: duplicate.archivedAt !== null,
    });
  }
}

import { groupBy } from '../collections';
import type { ShiftTimes } from '../records';

export function findMostCommonTimes(allTimes: readonly ShiftTimes[]): ShiftTimes | undefined {
  const groups = groupBy(
    allTimes,
    ({ startMinute, endMinute, breakMinutes }) => `${startMinute}-${endMinute}-${breakMinutes}`,
  );
  const [largestGroup] = [...groups.values()].sort((first, second) => second.length - first.length);
  return largestGroup?.[0];
}

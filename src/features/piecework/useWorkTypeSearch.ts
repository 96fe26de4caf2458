import type { WorkType } from '../../domain/records';
import { filterBySearch } from '../../domain/text';
import { useFormatter } from '../../i18n/FormatterProvider';

/** Returns the work types that match `searchText`, in the locale's alphabetical order. */
export function useWorkTypeSearch(workTypes: readonly WorkType[], searchText: string): WorkType[] {
  const { compareText } = useFormatter();
  return [...filterBySearch(workTypes, searchText, ({ name }) => [name])].sort((first, second) =>
    compareText(first.name, second.name),
  );
}

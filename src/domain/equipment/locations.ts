import { groupBy } from '../collections';
import { sumBy } from '../money';
import type { Equipment } from '../records';
import { filterBySearch, getComparisonKey } from '../text';
import { MAX_NAME_LENGTH, parseOptionalText } from '../textRules';

const MAX_SUGGESTION_COUNT = 6;

export type LocationUsage = { location: string; itemCount: number };

export function isSameLocation(first: string, second: string): boolean {
  return first === second || getComparisonKey(first) === getComparisonKey(second);
}

export function hasUnknownLocation({
  location,
  status,
}: Pick<Equipment, 'location' | 'status'>): boolean {
  return status === 'lost' || (location === '' && status !== 'written_off');
}

/** Returns the spelling in `usages` that `text` matches, or else the normalized `text`. */
export function parseLocation(text: string, usages: readonly { location: string }[]): string {
  const location = parseOptionalText(text, MAX_NAME_LENGTH) ?? '';
  return usages.find((usage) => isSameLocation(usage.location, location))?.location ?? location;
}

/** Sums the spellings of each location under the first one, and drops the blank location. */
export function mergeLocations(usages: readonly LocationUsage[]): LocationUsage[] {
  const groups = groupBy(usages, ({ location }) => getComparisonKey(location));
  return [...groups.values()].flatMap((group) => {
    const location = group[0]?.location;
    return location ? { location, itemCount: sumBy(group, (usage) => usage.itemCount) } : [];
  });
}

/** Partly typed `text` narrows the suggestions; a complete location keeps the others on offer. */
export function suggestLocations(text: string, usages: readonly LocationUsage[]): string[] {
  const locations = usages.map(({ location }) => location);
  const topLocations = locations.slice(0, MAX_SUGGESTION_COUNT);
  return topLocations.some((location) => isSameLocation(location, text))
    ? topLocations
    : filterBySearch(locations, text, (location) => [location]).slice(0, MAX_SUGGESTION_COUNT);
}

import { groupBy } from '../collections';
import type { Worker } from '../records';
import { filterBySearch, getComparisonKey } from '../text';

export type NamedWorker = Pick<Worker, 'id' | 'number' | 'name'>;

/** Returns the first and the last word that start with a letter, which skips "(driver)" or "2". */
function splitName(name: string): { firstWord: string; lastWord: string | undefined } {
  const [firstWord = name, ...otherWords] = name.split(' ').filter((word) => /^\p{L}/u.test(word));
  return { firstWord, lastWord: otherWords.pop() };
}

/** Keeps the combining marks: a Devanagari initial includes its vowel sign. */
function getInitial(word: string): string {
  return /^.\p{M}*/u.exec(word.toUpperCase())?.[0] ?? '';
}

/** "Amina Yusuf" → "AY" */
export function getInitials(name: string): string {
  const { firstWord, lastWord = '' } = splitName(name);
  return getInitial(firstWord) + getInitial(lastWord);
}

/** "Amina Yusuf" → "Amina Y." */
export function getShortName(name: string): string {
  const { firstWord, lastWord } = splitName(name);
  return lastWord ? `${firstWord} ${getInitial(lastWord)}.` : name;
}

/** Maps each worker id to its formatted name, with "#7" appended where two would be equal. */
export function getWorkerLabels(
  workers: readonly NamedWorker[],
  formatName: (name: string) => string = (name) => name,
): Map<string, string> {
  const labels = new Map<string, string>();
  const groups = groupBy(workers, ({ name }) => getComparisonKey(formatName(name)));
  for (const group of groups.values()) {
    for (const { id, number, name } of group) {
      labels.set(id, group.length > 1 ? `${formatName(name)} #${number}` : formatName(name));
    }
  }
  return labels;
}

/** Searches name, role and number. The worker whose number equals `query` comes first. */
export function searchWorkers<Item extends Pick<Worker, 'number' | 'name' | 'role'>>(
  workers: readonly Item[],
  query: string,
): Item[] {
  const queriedNumber = Number(query.replace('#', ''));
  const matches = filterBySearch(workers, query, ({ name, role, number }) => [
    name,
    role,
    `#${number}`,
  ]);
  return [
    ...workers.filter(({ number }) => number === queriedNumber),
    ...matches.filter(({ number }) => number !== queriedNumber),
  ];
}

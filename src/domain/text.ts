/** Trims, collapses whitespace, removes zero-width spaces and composes accents (NFC). */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns null for blank `text`. */
export function normalizeOptionalText(text: string | null | undefined): string | null {
  return normalizeText(text ?? '') || null;
}

/** Two codes, locations or names are the same when their keys are equal. */
export function getComparisonKey(text: string): string {
  // Upper-casing first folds ß to ss and ς to σ.
  return normalizeText(text.normalize('NFKC')).toUpperCase().toLowerCase();
}

// Unicode does not decompose these letters into a base letter and an accent.
const STROKED_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o' };

function getSearchKey(text: string): string {
  return getComparisonKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’ʼ]/g, '')
    .replace(/[đłø]/g, (letter) => STROKED_LETTERS[letter] ?? letter);
}

/** Keeps the items whose texts contain every word of `query`, ignoring case and accents. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => readonly (string | null | undefined)[],
): readonly Item[] {
  const words = getSearchKey(query).split(' ').filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter((item) => {
    const searchKey = getSearchKey(getTexts(item).join(' '));
    return words.every((word) => searchKey.includes(word));
  });
}

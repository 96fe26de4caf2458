import { formatter } from '@lingui/format-po';
import { readFileSync } from 'node:fs';

import { loadCatalog } from './loadCatalog';
import { LANGUAGES } from '../domain/settings';

const readEntries = (language) =>
  formatter().parse(readFileSync(`src/i18n/catalogs/${language}.po`, 'utf8'));

/** Returns the `[name, type, forms]` tokens of a compiled message, nested ones included. */
function listPlaceholders(message) {
  const tokens = Array.isArray(message) ? message.filter(Array.isArray) : [];
  return tokens.flatMap((token) => [
    token,
    ...Object.values(token[2] ?? {}).flatMap(listPlaceholders),
  ]);
}

function getPlaceholderNames(language) {
  return new Map(
    Object.entries(loadCatalog(language)).map(([id, message]) => [
      id,
      new Set(listPlaceholders(message).map(([name]) => name)),
    ]),
  );
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s catalog', (language) => {
  it('translates every message', () => {
    const entries = readEntries(language);

    const untranslated = Object.entries(readEntries('en')).filter(
      ([id]) => !entries[id]?.translation,
    );

    expect(untranslated.map(([, { message }]) => message)).toEqual([]);
  });

  it('keeps the placeholders of every message', () => {
    expect(getPlaceholderNames(language)).toEqual(getPlaceholderNames('en'));
  });

  it('has a plural form for every category that a count can select', () => {
    const pluralRules = new Intl.PluralRules(language);
    const categories = [0, 1, 1.5, 2, 5, 21].map((count) => pluralRules.select(count));

    const incompletePlurals = Object.values(loadCatalog(language))
      .flatMap(listPlaceholders)
      .filter(
        ([, type, forms]) => type === 'plural' && categories.some((category) => !forms[category]),
      );

    expect(incompletePlurals).toEqual([]);
  });
});

import { type I18n, setupI18n } from '@lingui/core';

import { createDateFormats, type DateFormats } from './dateFormats';
import { loadCatalog } from './loadCatalog';
import { createNumberFormats, type NumberFormats } from './numberFormats';
import type { Locale } from './resolveLocale';
import { createWorkFormats, type WorkFormats } from './workFormats';
import type { Currency } from '../domain/money';

/** Everything that turns a value into text for one locale and currency. */
export type Formatter = NumberFormats &
  DateFormats &
  WorkFormats & {
    i18n: I18n;
    locale: Locale;
    currency: Currency;
    /** Orders names alphabetically for the locale, and "Site 2" before "Site 10". */
    compareText: (first: string, second: string) => number;
  };

export function createFormatter(locale: Locale, currency: Currency): Formatter {
  const i18n = setupI18n({
    locale: locale.language,
    locales: [locale.tag],
    messages: { [locale.language]: loadCatalog(locale.language) },
  });
  const formats = { ...createNumberFormats(locale.tag, currency), ...createDateFormats(locale) };
  const collator = new Intl.Collator(locale.tag, { numeric: true });
  return {
    ...formats,
    ...createWorkFormats(i18n, formats),
    i18n,
    locale,
    currency,
    compareText: (first, second) => collator.compare(first, second),
  };
}

/* eslint-disable @typescript-eslint/no-require-imports -- Only the active catalog is evaluated. */
import type { Messages } from '@lingui/core';

import type { Language } from '../domain/settings';

const CATALOG_LOADERS: Record<Language, () => { messages: Messages }> = {
  en: () => require('./catalogs/en.po'),
  es: () => require('./catalogs/es.po'),
  pt: () => require('./catalogs/pt.po'),
  fr: () => require('./catalogs/fr.po'),
  de: () => require('./catalogs/de.po'),
  ru: () => require('./catalogs/ru.po'),
  uk: () => require('./catalogs/uk.po'),
  hi: () => require('./catalogs/hi.po'),
};

export function loadCatalog(language: Language): Messages {
  return CATALOG_LOADERS[language]().messages;
}

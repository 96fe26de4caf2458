const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'pt', 'fr', 'de', 'ru', 'uk', 'hi'],
  catalogs: [
    { path: '<rootDir>/src/i18n/catalogs/{locale}', include: ['src'], exclude: ['**/*.test.*'] },
  ],
  format: formatter({ lineNumbers: false }),
};

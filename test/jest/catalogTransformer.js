const path = require('node:path');

const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');

module.exports = {
  process(source, filePath) {
    const entries = Object.entries(formatter().parse(source));
    const messages = Object.fromEntries(
      entries.map(([id, entry]) => [id, entry.translation || entry.message]),
    );
    const language = path.basename(filePath, '.po');
    return { code: createCompiledCatalog(language, messages, { namespace: 'cjs' }).source };
  },
};

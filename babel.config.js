// Kysely's FileMigrationProvider contains a dynamic import() that hermesc rejects.
// The app supplies its migrations statically and never calls that provider.
const removeKyselyDynamicImport = ({ template }) => ({
  visitor: {
    Import(path, { filename }) {
      if (/kysely.*file-migration-provider/.test(filename)) {
        path.parentPath.replaceWith(
          template.expression
            .ast`Promise.reject(new Error('FileMigrationProvider is unsupported on Hermes'))`,
        );
      }
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro', removeKyselyDynamicImport],
};

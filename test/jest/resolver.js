const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const selectReactNativeEntry = (manifest) => ({
  ...manifest,
  main: manifest['react-native'] ?? manifest.main,
});

// Resolves gesture-handler as Metro does: the worklets plugin skips its CommonJS build.
module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    request.startsWith('react-native-gesture-handler')
      ? { ...options, packageFilter: selectReactNativeEntry }
      : options,
  );

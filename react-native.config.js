// Only iOS uses these libraries.
module.exports = {
  dependencies: {
    // Its Android project requires SDK 35 and adds a content provider to the manifest.
    'react-native-image-picker': { platforms: { android: null } },
    // Its Android module does not implement its own spec, so it does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};

module.exports = {
  dependencies: {
    // Icons are text and need no native code, while the pod would copy in every
    // icon font. The Xcode project bundles the one that the app draws.
    'react-native-vector-icons': { platforms: { ios: null } },
  },
};

module.exports = {
  dependencies: {
    // The library emulates cards on Android only; its iOS pod is an unused project template.
    'react-native-hce': { platforms: { ios: null } },
  },
};

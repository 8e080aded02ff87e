const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The benchmark peer has its own large node_modules, which Metro need not crawl.
    blockList: [/[\\/]dev[\\/]bench[\\/]peer[\\/]/],
  },
});

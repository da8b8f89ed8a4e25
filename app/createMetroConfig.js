const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Creates the Metro configuration of an Expo project that renders this app. */
module.exports = function createMetroConfig(projectDirectory) {
  return withNativeWind(getDefaultConfig(projectDirectory), {
    input: join(__dirname, 'src/theme/global.css'),
    // NativeWind's default of 14 would make every spacing smaller than the design's.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};

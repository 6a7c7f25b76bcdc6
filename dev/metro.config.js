const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appDirectory = path.resolve(__dirname, '..');

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [appDirectory] },
  {
    input: path.join(appDirectory, 'src/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);

const iosPreset = require('jest-expo/ios/jest-preset');

const UNTRANSPILED_PACKAGES = '@rnmapbox|@gorhom|nativewind|kdbush|fast-check|pure-rand';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const roots = ['<rootDir>/src', '<rootDir>/dev'];

const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setupScreenTests.js'],
  transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
  ),
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/emptyModule.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ...moduleNameMapper,
  },
});

module.exports = {
  // On a cold cache the first screen test transforms every route.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'domain',
      roots,
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}|expo/virtual))`],
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};

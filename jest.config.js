const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  'fast-check',
  'pure-rand',
  'supercluster',
  'kdbush',
  'suncalc',
  '@shopify/flash-list',
  '@gorhom',
  'react-error-boundary',
];

const PURE_DIRECTORIES = ['<rootDir>/src/lib/', '<rootDir>/src/theme/', '<rootDir>/scripts/'];

const sharedSettings = {
  modulePathIgnorePatterns: ['<rootDir>/server'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

const nativeSettings = {
  ...sharedSettings,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testPathIgnorePatterns: ['/node_modules/', ...PURE_DIRECTORIES],
};

// Pure functions run without React Native. Component tests (.tsx) run under both presets.
// Other tests run once, under iOS unless named .android.test.ts.
module.exports = {
  // The first test of a file also compiles the React Native modules that it loads lazily.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedSettings,
      displayName: 'pure',
      testMatch: PURE_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    {
      ...nativeSettings,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)', '!**/*.android.test.*'],
    },
    {
      ...nativeSettings,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx', '**/*.android.test.ts'],
    },
  ],
};

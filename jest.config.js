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

const sharedSettings = {
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/server'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

// Component tests (.tsx) run under both presets; logic tests (.ts) run once, under iOS unless named .android.test.ts.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedSettings,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)', '!**/*.android.test.*'],
    },
    {
      ...sharedSettings,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx', '**/*.android.test.ts'],
    },
  ],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SHIPPED_AS_ES_MODULES = '@shopify|@gorhom|@noble|@hookform';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  resolver: '<rootDir>/src/testing/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.tsx'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${SHIPPED_AS_ES_MODULES}|`),
  ),
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };

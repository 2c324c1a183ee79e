const preset = require('@react-native/jest-preset');

// These packages ship only ES modules or Flow sources.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'pkce-challenge',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/test/android-transport/'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 90_000,
  // Each test also runs a server process.
  maxWorkers: '50%',
};

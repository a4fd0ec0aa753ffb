const UNCOMPILED_PACKAGES = [
  '@hookform',
  '@react-native',
  '@react-navigation',
  'lucide-react-native',
  'p-timeout',
  'react-native',
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
  // With an empty cache, the first test of a worker also compiles React Native's lazy imports.
  testTimeout: 180_000,
  maxWorkers: 2,
  clearMocks: true,
}

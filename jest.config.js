const moduleNameMapper = {
  '^@src/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/functions/domain/$1',
};

// These packages publish untranspiled JSX, Flow or ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  '@bugsnag',
  'standard-navigation',
  'firebase',
  '@firebase',
];

function createNodeProject(displayName, testDirectories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    moduleNameMapper,
  };
}

function createEmulatorProject(displayName, testDirectories) {
  return {
    ...createNodeProject(displayName, testDirectories),
    globalSetup: '<rootDir>/tests/support/emulator/globalSetup.js',
    globalTeardown: '<rootDir>/tests/support/emulator/globalTeardown.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/emulator/setup.js'],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.js'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/screens/setup.js'],
  };
}

export default {
  // The first test of a file also pays for transforming the app or starting a function.
  testTimeout: 120000,
  projects: [
    createNodeProject('domain', ['functions/domain']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createEmulatorProject('emulator', ['tests/rules', 'tests/functions', 'tests/upload']),
    createEmulatorProject('acceptance', ['tests/acceptance']),
  ],
};

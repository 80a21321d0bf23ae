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

const emulatorProject = {
  ...createNodeProject('emulator', ['tests/rules', 'tests/functions', 'tests/upload']),
  globalSetup: '<rootDir>/tests/support/emulator/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/emulator/globalTeardown.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/emulator/setup.js'],
};

const acceptanceProject = {
  ...createNodeProject('acceptance', ['tests/acceptance']),
  globalSetup: '<rootDir>/tests/support/browser/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/browser/globalTeardown.js',
  setupFilesAfterEnv: [
    ...emulatorProject.setupFilesAfterEnv,
    '<rootDir>/tests/support/browser/setup.js',
  ],
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.js'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro's entry point. The worklets of the CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/screens/setup.js'],
  };
}

export default {
  // The first test of a file also pays for transforming the app or starting a function.
  testTimeout: 120000,
  // Each screen test file leaves its copy of the app in memory, so one worker cannot run them all.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('domain', ['functions/domain', 'dev/seed', 'benchmarks/support', 'scripts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    emulatorProject,
    acceptanceProject,
  ],
};

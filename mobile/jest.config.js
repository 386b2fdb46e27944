// Without this, jest-expo replaces fetch with a stub and no test reaches the backend.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const setUp = (file) => require.resolve(`../dev/testing/jest/${file}`);

/** Packages that ship ES modules, Flow or JSX, by the start of their names. */
const uncompiled = [
  '@?expo',
  '@?react-native',
  '@noble',
  'lucide-react-native',
  'standard-navigation',
];

function compiledFor(platform) {
  return {
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${uncompiled.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** Storing and syncing import nothing from React Native, so their tests needn't load it. */
const engine = {
  ...compiledFor('android'),
  displayName: 'engine',
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: [setUp('switchOffPhones.ts')],
};

function screensOn(platform) {
  return {
    ...compiledFor(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: [setUp('switchOffPhones.ts'), setUp('prepareScreens.ts')],
  };
}

module.exports = {
  projects: [engine, screensOn('android')],
  globalSetup: setUp('startBackend.mjs'),
  globalTeardown: setUp('stopBackend.mjs'),
  // The first screen test of a run also compiles the app.
  testTimeout: 120_000,
};

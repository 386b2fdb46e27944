const { availableParallelism } = require('node:os');

// Without this, jest-expo replaces fetch with a stub and no test reaches the backend.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ACCEPTANCE = '**/acceptance/*.test.tsx';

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
    // Reading a global is slow in Jest's sandbox, and React and Drizzle read these all the time.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          // With lazy imports, a test file loads only the screens that it opens.
          presets: [['babel-preset-expo', { lazyImports: true }]],
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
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
  // `npm test` leaves out the last one, which `npm run test:ios` runs.
  projects: [
    engine,
    screensOn('android'),
    { ...screensOn('ios'), displayName: 'ios-acceptance', testMatch: [ACCEPTANCE] },
    { ...screensOn('ios'), testMatch: ['**/*.test.tsx', `!${ACCEPTANCE}`] },
  ],
  // The default is one worker on two cores, which would idle whenever it waits for the backend.
  maxWorkers: Math.min(availableParallelism(), 4),
  globalSetup: setUp('startBackend.mjs'),
  globalTeardown: setUp('stopBackend.mjs'),
  // The first screen test of a run also compiles the app, which takes minutes on a busy machine.
  testTimeout: 600_000,
};

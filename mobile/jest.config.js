// Without this, jest-expo replaces fetch with a stub and no test reaches the backend.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const setUp = (file) => require.resolve(`../dev/testing/setUp/${file}`);

/** Packages that ship ES modules, Flow or JSX, by the start of their names. */
const uncompiled = [
  '@?expo',
  '@?react-native',
  '@noble',
  'lucide-react-native',
  'standard-navigation',
];

function screensOn(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: [setUp('prepareScreens.ts')],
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

module.exports = {
  projects: [screensOn('android'), screensOn('ios')],
  // `npm test` runs the other suites alongside.
  maxWorkers: '50%',
  globalSetup: setUp('startBackend.mjs'),
  globalTeardown: setUp('stopBackend.mjs'),
  // The first screen test of a run also compiles the app, which takes minutes on a busy machine.
  testTimeout: 600_000,
};

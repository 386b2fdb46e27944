import { readdirSync } from 'node:fs';
import path from 'node:path';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const root = import.meta.dirname;
const tests = ['**/__tests__/**', '**/*.test.{ts,tsx}'];

/** The folders of mobile/src, top first. Each may import only those after it. */
const layers = [
  'features',
  'widgets',
  'components',
  'hooks',
  'sync',
  'auth',
  'data',
  'db',
  'api',
  'devices',
  'printouts',
  'theme',
  'utils',
];

const importsRunDownwards = layers.slice(1).map((layer, index) => ({
  target: `mobile/src/${layer}`,
  from: layers.slice(0, index + 1).map((higher) => `mobile/src/${higher}`),
  message: `Imports run down this list: ${layers.join(', ')}.`,
}));

const featuresStayApart = readdirSync(path.join(root, 'mobile/src/features')).map((feature) => ({
  target: `mobile/src/features/${feature}`,
  from: 'mobile/src/features',
  except: [feature],
  message: 'Features meet through routes, widgets/ and data/.',
}));

const workspacesStayApart = [
  {
    target: ['domain', 'backend', 'mobile'],
    from: ['dev', 'e2e'],
    message: 'A release must work with dev/ deleted.',
  },
  { target: 'domain', from: ['backend', 'mobile'], message: 'domain/ depends on neither side.' },
  { target: 'mobile', from: 'backend', message: 'Share code through domain/.' },
  { target: 'backend', from: 'mobile', message: 'Share code through domain/.' },
];

// Node and Chromium have all of these, so no test would notice.
const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
].map((entry) => ({ ...entry, message: "The phone's engine lacks it." }));

const missingInHermesOnIos = [
  "MemberExpression[property.name='formatToParts'][object.callee.property.name='NumberFormat']",
  "Property[key.name='signDisplay']",
].map((selector) => ({ selector, message: 'Hermes on iOS lacks it.' }));

const barrels = ['lucide-react-native', 'date-fns', '@expo-google-fonts/geist'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import each icon, function or weight by its own path: Metro bundles a whole index.',
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'mobile/{android,ios}',
    'test-results',
  ]),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    linterOptions: { noInlineConfig: true },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        // Following links lets the boundary rules see an import by workspace name.
        node: { preserveSymlinks: false },
        typescript: { project: path.join(root, 'mobile/tsconfig.json') },
      },
    },
    rules: {
      // The compiler checks these, and here they would parse every imported library.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',

      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{domain,backend,mobile}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: root,
          zones: [...workspacesStayApart, ...importsRunDownwards, ...featuresStayApart],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', ...missingInHermesOnIos],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrels }],
    },
  },
);

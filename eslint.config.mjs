import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A feature imports only those before it.
const FEATURES = [
  'schoolYear',
  'classes',
  'students',
  'classLists',
  'plan',
  'scales',
  'participation',
  'attendance',
  'assessment',
  'tasks',
  'notes',
  'reports',
  'export',
  'backup',
  'privacy',
  'profile',
  'notebook',
  'timetable',
  'newYear',
  'settings',
  'home',
];

// A layer imports only its own line and those before it.
const LAYERS = [['config'], ['lib', 'theme'], ['hooks', 'providers'], ['components'], ['features']];

const ALWAYS_BARRED = [
  { regex: '(^|/)(dev|test|bench)/', message: 'The app imports nothing from dev/, test/ or bench/.' },
  { regex: '^node:', message: 'A phone has no Node modules.' },
  { regex: '^expo-linear-gradient$', message: 'It is installed only as a peer of the charts.' },
  {
    regex: `^(\\.\\./)+(${[...LAYERS.flat(), ...FEATURES].join('|')})/`,
    message: 'Reach another feature or layer through "@/".',
  },
];

function barImports(files, folders) {
  const upward = folders.map((folder) => ({ regex: `^@/${folder}/`, message: 'Imports run one way.' }));
  const paths = [
    {
      name: 'react-native',
      importNames: ['Alert', 'Modal'],
      message: 'Use the dialogs in components/dialogs.',
    },
  ];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [...ALWAYS_BARRED, ...upward] }] },
  };
}

const NOT_IN_HERMES = 'This API is missing or incomplete on Hermes.';
const UNSUPPORTED_GLOBALS = [
  'Blob',
  'Buffer',
  'crypto',
  'document',
  'DOMParser',
  'indexedDB',
  'localStorage',
  'location',
  'TextDecoder',
  'WebAssembly',
  'Worker',
];
const UNSUPPORTED_INTL_APIS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'src/generated/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{js,mjs}', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.tsx', '{app,src,dev,bench}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: [
            ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: NOT_IN_HERMES })),
            { name: '__DEV__', message: 'The dev entry hands stand-ins in.' },
          ],
          checkGlobalObject: true,
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toBuffer', 'toBlob'].map((property) => ({ property, message: NOT_IN_HERMES })),
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: NOT_IN_HERMES })),
        ...UNSUPPORTED_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: NOT_IN_HERMES,
        })),
      ],
    },
  },
  barImports(['index.tsx', '{app,src}/**/*.{ts,tsx}'], []),
  ...LAYERS.map((layer, index) =>
    barImports(
      layer.map((name) => `src/${name}/**/*.{ts,tsx}`),
      LAYERS.slice(index + 1).flat(),
    ),
  ),
  ...FEATURES.map((name, index) =>
    barImports(
      [`src/features/${name}/**/*.{ts,tsx}`],
      FEATURES.slice(index + 1).map((later) => `features/${later}`),
    ),
  ),
]);

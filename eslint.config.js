import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const core = 'packages/core/src';
const mobile = 'apps/mobile/src';
const server = 'apps/server/src';
const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** A part of `root` may import only itself and the listed parts of `root`. */
function layer(root, part, allowed) {
  return { target: `${root}/${part}`, from: root, except: [part, ...allowed] };
}

/** Each part may import those in the tiers before its own. */
function tiers(root, ...order) {
  return order.flatMap((parts, tier) =>
    parts.map((part) => layer(root, part, order.slice(0, tier).flat())),
  );
}

const belowParts = ['hooks', 'fields', 'ui', 'text', 'data', 'ports', 'routes.ts'];

const layers = [
  ...tiers(
    core,
    ['values'],
    ['vocabulary'],
    ['pets'],
    ['food'],
    ['reading'],
    ['diary'],
    ['reports', 'assistant', 'training'],
    ['sync'],
    ['api'],
  ),
  layer(mobile, 'ports', []),
  layer(mobile, 'text', []),
  layer(mobile, 'ui', ['text']),
  layer(mobile, 'data', ['ports']),
  layer(mobile, 'platform', ['ports']),
  layer(mobile, 'hooks', ['ui', 'text', 'data', 'ports', 'routes.ts']),
  layer(mobile, 'fields', ['ui', 'text']),
  layer(mobile, 'parts', belowParts),
  ...readdirSync(new URL(`${mobile}/features`, import.meta.url)).map((feature) =>
    layer(mobile, `features/${feature}`, ['parts', ...belowParts]),
  ),
  { target: `${mobile}/shell`, from: `${mobile}/platform` },
  layer(server, 'ports', []),
  layer(server, 'adapters', ['ports']),
  layer(server, 'features', ['db', 'http', 'ports']),
  { target: `${server}/features`, from: `${server}/features/*/routes.ts` },
];

const standIns = {
  group: ['@pfs/dev-*', '**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'],
  message: 'Product code is handed its stand-ins and never imports them.',
};
const deviceModules = {
  group: ['expo-*', '!expo-status-bar', 'react-native-vision-camera*', '@react-native-community/*'],
  message: 'Reach the device through a port.',
};
const runtimes = {
  group: ['node:*', 'react', 'react-*', 'expo', 'expo-*', '@pfs/*'],
  message: 'Core is pure rules.',
};

function banImports(files, ...patterns) {
  return { files, ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.data/',
    '**/.cache/',
    '**/public/ocr/',
    'test-results/',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-nested-ternary': 'error',
    },
    languageOptions: {
      parserOptions: {
        project: ['packages/*/tsconfig.json', 'apps/*/tsconfig.json', 'tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    settings: { 'import/ignore': ['node_modules'] },
    // tsc already checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{apps,packages}/*/src/**'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layers }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
    },
  },
  banImports(['apps/**'], standIns),
  banImports(
    [`${mobile}/{features,parts,fields,hooks,data,shell,text}/**`],
    standIns,
    deviceModules,
  ),
  banImports(['packages/core/**'], standIns, runtimes),
  {
    files: [
      'packages/core/src/**',
      `${mobile}/{features,parts,fields,hooks,data,shell,text,ui}/**`,
    ],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "[callee.name='useLiveQuery'] Property[key.name='load'] > :function[params.length=0]",
          message: 'Read through the data that `load` is given, or the query will not run again.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The clock is passed in.' },
        { object: 'Math', property: 'random', message: 'Randomness is passed in.' },
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
      ],
    },
  },
);

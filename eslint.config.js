const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Lowest first. A directory imports only from lower layers; the first layer also from itself.
const LAYERS = [
  ['api', 'dates', 'db', 'i18n', 'services', 'theme'],
  ['session'],
  ['components'],
  ['forms', 'profile', 'sync'],
  ['records'],
  ['attachments'],
  ['questions'],
  [
    'appointments',
    'auth',
    'benefits',
    'conditions',
    'medications',
    'sharing',
    'trackers',
    'treatments',
    'trials',
    'wearables',
  ],
  ['conflicts', 'diary', 'export', 'guidance', 'help', 'history', 'onboarding', 'reminders'],
  ['home', 'settings'],
  ['shell'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((directory) =>
    LAYERS.slice(Math.max(layerIndex, 1))
      .flat()
      .filter((other) => other !== directory)
      .map((other) => ({ target: `./src/${directory}`, from: `./src/${other}` })),
  ),
);
const productionZone = { target: ['./app', './src', './index.ts'], from: ['./dev', './test'] };

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/api/generated', 'src/db/migrations']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }] },
  },
  {
    files: ['{dev,src}/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
]);

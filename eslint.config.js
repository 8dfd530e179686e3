const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer, with the only folders that it may import besides its own. */
const LAYERS = {
  app: ['src/components'],
  'src/components': [
    'src/hooks',
    'src/stores',
    'src/device',
    'src/locales',
    'src/constants',
    'src/lib',
  ],
  'src/hooks': ['src/stores', 'src/device', 'src/locales', 'src/constants', 'src/lib'],
  'src/background': [
    'src/stores',
    'src/device',
    'src/widgets',
    'src/locales',
    'src/constants',
    'src/lib',
  ],
  'src/stores': ['src/device', 'src/locales', 'src/constants', 'src/lib'],
  'src/device': ['src/widgets', 'src/constants', 'src/lib'],
  'src/widgets': ['src/constants', 'src/lib'],
  'src/web': ['src/constants', 'src/lib'],
  'src/locales': ['src/lib'],
  'src/constants': ['src/lib'],
  'src/lib': [],
  server: ['src/lib'],
};
const UNSHIPPED = ['dev', 'test', 'bench', 'scripts'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

const zones = Object.entries(LAYERS).map(([target, allowed]) => ({
  target,
  from: [...Object.keys(LAYERS), ...UNSHIPPED].filter(
    (each) => each !== target && !allowed.includes(each)
  ),
  message: 'Imports run one way: see docs/architecture.md.',
}));

zones.push({
  target: 'src/components',
  from: 'src/stores/api',
  message: 'A screen calls a named hook, never the API client.',
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    'build',
    '**/.expo',
    'ios',
    'android',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  expo,
  {
    // The type check covers these, and they parse every imported package to do it.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off'])
    ),
    settings: { 'import/ignore': ['node_modules'], 'import/cache': { lifetime: 'Infinity' } },
  },
  {
    files: ['{app,src,server}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/{components,hooks,stores,background}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(IfStatement, LogicalExpression, ConditionalExpression, UnaryExpression[operator='!']) > AwaitExpression > CallExpression:matches([callee.name='save'], [callee.object.name='keeper'])",
          message: 'A write answers with an object: test its `ok`.',
        },
      ],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|@reduxjs|node:)', message: 'src/lib is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'src/lib is handed the time and its random numbers.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A Jest mock's factory runs before the imports do, and Metro finds a woff2 file by its `require`.
  {
    files: [...TESTS, 'src/constants/font-files.web.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

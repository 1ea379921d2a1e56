const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const layers = require('./eslint.layers');

const TESTS = ['**/__tests__/**', 'jest/**'];
const missingInHermes = 'Hermes, the engine on phones, lacks this.';

module.exports = [
  { ignores: ['dist', 'build', 'android', 'ios', 'public', '.expo', 'test-results', 'bench/output'] },
  ...expo,
  ...layers,
  { rules: { 'prefer-const': 'error', 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: 'Nothing leaves the device.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name="View"]:not(:has([name.name="collapsable"])) :matches(Identifier[name="TOUCH_STOP"], [name.name="pointerEvents"][value.type="JSXExpressionContainer"])',
          message: 'Add collapsable={false}, or a phone flattens this view away.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: missingInHermes,
        })),
        { property: 'toSorted', message: missingInHermes },
      ],
    },
  },
  { files: ['**/*.{js,jsx}'], languageOptions: { ecmaVersion: 'latest', globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await fc.assert, or a failing property does not fail its test.',
        },
      ],
    },
  },
  // A Jest mock factory has to require what it returns.
  { files: ['**/__tests__/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright's fixtures take an object pattern and call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  // The benchmark installs its packages on first use, and its pages share two globals with its runner.
  {
    files: ['bench/**'],
    languageOptions: { globals: { probe: 'readonly', subject: 'readonly' } },
    rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] },
  },
];

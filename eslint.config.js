const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**', '**/*.test.ts'];

// Lowest first: a layer imports only from those before it.
const LAYERS = [
  'utils',
  'domain',
  'config',
  'services',
  'store',
  'theme',
  'navigation',
  'components',
  'features',
  'shell',
];

const hermesLacks = (what) => `Hermes, the phone's JavaScript engine, lacks ${what}.`;
const MISSING_METHODS = ['toSorted', 'throwIfAborted'];
const MISSING_STATICS = [
  'Object.groupBy',
  'Map.groupBy',
  'RegExp.escape',
  'Iterator.from',
  'Intl.Segmenter',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.DisplayNames',
  'Intl.ListFormat',
];
const ITERATOR_HELPERS = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';
const ITERATOR_SOURCES = '/^(keys|values|entries|matchAll)$/';

const TEXT_ELEMENTS = '/^(Text|SvgText|SectionLabel|ErrorText)$/';
const LITERAL_TEXT = 'JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/]';

const REACT = {
  group: ['react', 'react-*', 'expo*'],
  message: 'Rules are plain functions, free of React and the device.',
};
const ESCAPES = { regex: '^\\.\\./\\.\\./', message: 'Import across folders with "@/".' };

function importRule(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [ESCAPES, ...patterns] }] },
  };
}

const layerRules = LAYERS.slice(0, -1).flatMap((layer, index) => {
  const upwardsFrom = (start) => ({
    regex: `^(${start})/(${LAYERS.slice(index + 1).join('|')})(/|$)`,
    message: `Imports point one way: ${LAYERS.join(' < ')}.`,
  });
  if (layer !== 'features')
    return importRule([`src/${layer}/**`], [upwardsFrom('@|\\.\\.'), ...(index < 2 ? [REACT] : [])]);
  const sideways = (regex) => ({
    regex,
    message: 'One feature reaches another through navigation or the tool catalog.',
  });
  const inFeature = [upwardsFrom('@'), sideways('^@/features/(?!tools/catalog$)')];
  return [
    importRule(['src/features/**'], inFeature),
    importRule(['src/features/*/*'], [...inFeature, sideways('^\\.\\./')]),
    importRule(['src/features/tools/catalog.ts'], [upwardsFrom('@')]),
  ];
});

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // A schema and the type it yields share one name.
      '@typescript-eslint/no-redeclare': 'off',
      // The type checker covers these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // A logged request error would carry the key.
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: hermesLacks(property) })),
        ...MISSING_STATICS.map((name) => {
          const [object, property] = name.split('.');
          return { object, property, message: hermesLacks(name) };
        }),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web: use ConfirmSheet.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind="let"]',
          message: 'Two apps would share this. Give it to an owner that createApp makes.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: hermesLacks('the v flag') },
        { selector: 'Property[key.name="notation"]', message: hermesLacks('compact numbers on iOS') },
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object > MemberExpression.callee[property.name=${ITERATOR_SOURCES}][object.name!="Object"]`,
          message: hermesLacks('iterator helpers'),
        },
        {
          selector: `JSXElement[openingElement.name.name!=${TEXT_ELEMENTS}] > :matches(${LITERAL_TEXT})`,
          message: 'A browser draws text outside <Text>, but a phone refuses it.',
        },
      ],
    },
  },
  ...layerRules,
  { files: TESTS, languageOptions: { globals: { jest: 'readonly' } } },
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'stores',
  'services',
  'data',
  'locales',
  'constants',
  'domain',
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const ENTRY_FILES = ['index.tsx', 'App.tsx'];

const importZones = [
  { target: ENTRY_FILES, from: TOOLING_DIRECTORIES },
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
  })),
];

const oversizedImports = [
  'lucide-react-native',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/instrument-serif',
  'react-native-reanimated',
  'react-native-gesture-handler',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'It exceeds the bundle budget. Import one icon or font file, or use core Animated.',
}));

const deviceModules = {
  regex:
    '^(axios|react-native-webview|expo-(background-task|clipboard|crypto|file-system|haptics|image-manipulator|image-picker|linking|localization|network|notifications|secure-store|sharing|sqlite|task-manager))($|/)',
  message: 'Import device capabilities in services/ only.',
};

const uiFrameworks = {
  regex: '^(react|expo)',
  message: 'domain/, data/ and stores/ must run in plain Node.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: oversizedImports, patterns }] };
}

const propertiesMissingOnHermes = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'toSorted',
    'formatToParts',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map((property) => ({ property })),
  { property: 'union', allowObjects: ['v'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const syntaxMissingOnHermes = [
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|reduce|flatMap|forEach|some|every|find|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'Property[key.name=/^(notation|signDisplay)$/], Literal[value="narrowSymbol"]',
    message: 'Hermes ignores this Intl.NumberFormat option on iOS or Android.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', 'coverage', '**/.expo', 'expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: [...ENTRY_FILES, `{${LAYERS.join(',')}}/**/*.{ts,tsx}`],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...restrictImports(deviceModules),
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'Iterator', 'document', 'window'],
      'no-restricted-properties': ['error', ...propertiesMissingOnHermes],
      'no-restricted-syntax': ['error', ...syntaxMissingOnHermes],
    },
  },
  { files: ['services/**'], rules: restrictImports() },
  { files: ['{domain,data,stores}/**/*.ts'], rules: restrictImports(deviceModules, uiFrameworks) },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // A jest.mock factory cannot reference imported bindings.
  { files: ['test/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);

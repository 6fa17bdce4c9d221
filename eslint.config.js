const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** For each directory of src/, the other paths of src/ that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  adapters: ['services', 'domain'],
  state: ['services', 'domain', 'i18n'],
  i18n: ['domain'],
  theme: ['domain'],
  components: ['domain', 'i18n', 'theme'],
  screens: ['state', 'services', 'components', 'domain', 'i18n', 'theme', 'navigation/routes.ts'],
  navigation: ['screens', 'state', 'services', 'components', 'domain', 'i18n', 'theme'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedPaths].map((allowedPath) => `./${allowedPath}`),
  })),
  { target: './src/App.tsx', from: './src/adapters' },
  { target: './index.ts', from: './src', except: ['./App.tsx', './adapters', './state', './i18n'] },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
  { target: './dev', from: './test', except: ['./fakes', './fixtures'] },
];

const hermesRestrictions = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
  object: 'Intl',
  property,
  message: `Hermes does not implement Intl.${property}.`,
}));

const restrictedPackages = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
];
const timeZonePackage = { name: 'moment-timezone', message: 'Use src/domain/localTime.ts.' };
const SERVICE_PACKAGES = [
  '@react-native-async-storage/*',
  '@expo/ui/*',
  'expo-background-task',
  'expo-iap',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-task-manager',
  'react-native-google-mobile-ads',
];
const servicePackagePattern = { group: SERVICE_PACKAGES, message: 'Only src/adapters may import a service SDK.' };
const uiPackagePattern = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'i18next', 'valtio'],
  message: 'src/domain holds pure rules only.',
};

function restrictImports(paths, patterns) {
  return { 'no-restricted-imports': ['error', { paths: [...restrictedPackages, ...paths], patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['build', 'screenshots', 'test-results', '**/.expo', 'src/adapters/places/data']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{src,dev,scripts,config}/**/*.{ts,tsx}', 'test/{fakes,fixtures}/**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name="__DEV__"]', message: 'Development behaviour belongs in dev/.' },
        { selector: 'Literal[value="web"]', message: 'Browser behaviour belongs in dev/.' },
      ],
      ...restrictImports([timeZonePackage], []),
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch'],
      ...restrictImports([timeZonePackage], [servicePackagePattern]),
    },
  },
  { files: ['src/domain/**'], rules: restrictImports([timeZonePackage], [servicePackagePattern, uiPackagePattern]) },
  { files: ['src/domain/localTime.ts'], rules: restrictImports([], [servicePackagePattern, uiPackagePattern]) },
]);

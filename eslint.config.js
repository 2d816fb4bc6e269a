import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';

const INTERFACE = ['components', 'hooks', 'map', 'navigation', 'screens', 'styles'];
const FRAMEWORKS = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'zustand', '#campus/*'];

/** Forbids `files` to import the named folders and packages. */
const layer = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(src/)?(${folders.join('|')})/`,
            message: 'Imports run one way: see docs/architecture.md.',
          },
          ...(packages.length
            ? [{ group: packages, message: 'This must run in plain Node.' }]
            : []),
        ],
      },
    ],
  },
});

export default [
  { ignores: ['build/', 'dist/', 'public/', 'android/', 'ios/', '.expo/', 'test-results/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'react/prop-types': 'error',
      // These four cannot read package exports or imports; the bundler and Node check them.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['tools/**', 'scripts/**', 'plugins/**', 'bench/**', 'e2e/**', '*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**', '__mocks__/**', '**/__mocks__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  layer(['bench/**'], ['__tests__']),
  {
    files: ['tools/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'es-toolkit',
          message: 'Import each function by its path: the whole is slow to load.',
        },
      ],
    },
  },
  layer(['src/**'], ['tools']),
  layer(['src/{store,device,data}/**'], ['tools', ...INTERFACE]),
  layer(
    ['src/{services,utils,i18n}/**'],
    ['tools', 'store', 'device', 'data', 'theme', ...INTERFACE],
    FRAMEWORKS,
  ),
  {
    files: ['App.js', 'src/{screens,components,navigation}/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', 'accessibility(Label|Hint)', 'placeholder', 'title', 'label'],
          },
        },
      ],
    },
  },
  {
    files: ['src/{styles,screens,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Property[key.name=/^(left|right)$|^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
          message: 'Use start and end, which mirror in Arabic.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from src/theme.',
        },
      ],
    },
  },
];

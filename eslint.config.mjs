import eslintReact from '@eslint-react/eslint-plugin';
import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
];

function restrictImports(files, directories, libraries = []) {
  const pattern = {
    regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`,
    message: 'This import crosses a layer boundary; see docs/architecture.md.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: libraries, patterns: [pattern] },
      ],
    },
  };
}

const toolingDirectories = ['dev', 'bench', 'tools', 'e2e', '__tests__'];
const outsideApp = [...toolingDirectories, 'functions', 'reviewer'];

export default defineConfig(
  globalIgnores([
    '.cache',
    '.dev-data',
    'android',
    'dist',
    'ios',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [
      'App.tsx',
      '{src,core,dev,bench,tools}/**/*.{ts,tsx}',
      '{functions,reviewer}/src/**/*.{ts,tsx}',
    ],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,reviewer/src,dev/preview}/**/*.{ts,tsx}'],
    extends: [
      eslintReact.configs['recommended-typescript'],
      reactHooks.configs.flat.recommended,
    ],
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(
    ['core/**'],
    [...outsideApp, 'src'],
    ['react', 'react-native'],
  ),
  restrictImports(['functions/**'], [...toolingDirectories, 'src', 'reviewer']),
  restrictImports(
    ['reviewer/src/**'],
    [...toolingDirectories, 'src', 'functions'],
  ),
  restrictImports(
    ['App.tsx', 'src/**'],
    [...outsideApp, '(?<=\\.\\./)device', 'src/device'],
    NATIVE_ONLY_LIBRARIES,
  ),
  restrictImports(['index.js', 'src/device/**'], outsideApp),
  prettier,
);

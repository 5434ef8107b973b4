import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '*.config.ts'];

/** Imports point one way: dev → apps → packages, and content → packages. */
function forbidImports(files, workspaces, patterns = []) {
  const message = 'Imports point one way: dev → apps → packages, and content → packages.';
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            // Translations are data that every workspace may read.
            { regex: `^@datacairn/(${workspaces.join('|')})($|/(?!locales/))`, message },
            {
              regex: '^(\\.\\./)+(apps|dev|e2e|bench|packages)/',
              message: 'Import another workspace by its name.',
            },
            ...patterns,
          ],
        },
      ],
    },
  };
}

const PHYSICAL_SIDE = '/(^|[\\s:])-?(m[lr]|p[lr]|left|right|border-[lr]|rounded-[tb]?[lr])-/';

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.expo,generated,public,test-results,playwright-report}/',
    'apps/app/{android,ios}/',
    '**/*-env.d.ts',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Libraries are typed by merging into their interfaces and namespaces.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['apps/app/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/app/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', 'label', 'title', 'message', 'hint', 'placeholder'],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/lassName$/] Literal[value=${PHYSICAL_SIDE}]`,
          message: 'Use start and end, which mirror in Arabic.',
        },
      ],
    },
  },
  {
    files: ['apps/app/{app,components,src}/**', 'packages/core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it, so it fails on phones.',
        })),
      ],
    },
  },
  forbidImports(
    ['packages/core/**'],
    ['lab', 'app', 'server', 'content', 'dev'],
    [{ regex: '^(node:|react)', message: 'The core has no I/O and no React.' }],
  ),
  forbidImports(['packages/lab/**'], ['app', 'server', 'content', 'dev']),
  forbidImports(['apps/app/**'], ['server', 'content', 'dev']),
  forbidImports(['apps/server/**'], ['app', 'content', 'dev']),
  forbidImports(['content/**'], ['app', 'server', 'dev']),
  forbidImports(['content/tools/publish*'], ['app', 'dev']),
);

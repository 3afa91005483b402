import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const HERMES_MESSAGE = 'Hermes does not implement this API.'
const HERMES_MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder', 'Buffer']
const HERMES_MISSING_INTL = [
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
  'DisplayNames',
  'Locale'
]

const hermesProperties = [
  ...HERMES_MISSING_INTL.map((property) => ({ object: 'Intl', property })),
  { property: 'toSorted' },
  { property: 'groupBy' }
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }))

const PURITY_MESSAGE = 'core is pure: take the time or the random value as an argument.'

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }]
    }
  },
  {
    files: ['{core,mobile,server,dev,eval}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }]
    }
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['{core,mobile}/src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['date-fns', 'lucide-react-native'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Metro does not tree-shake: import each function or icon from its own path.'
        }))
      ],
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))
      ],
      'no-restricted-properties': ['error', ...hermesProperties]
    }
  },
  {
    files: ['core/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        { object: 'Date', property: 'now', message: PURITY_MESSAGE },
        { object: 'Math', property: 'random', message: PURITY_MESSAGE }
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: PURITY_MESSAGE
        }
      ]
    }
  },
  {
    files: ['server/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'database',
          property: 'transaction',
          message: 'It leaks its connection when BEGIN fails. Use runTransaction.'
        }
      ]
    }
  },
  {
    files: ['**/*.cjs', 'mobile/*.js', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' }
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } }
)

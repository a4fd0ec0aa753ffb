import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const message = 'Hermes lacks this API, although Node and browsers have it.'

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['WebAssembly', 'TextDecoder', 'structuredClone', 'crypto'].map((name) => ({
      name,
      message,
    })),
    { name: 'URL', message: "React Native's URL neither validates nor normalizes its input." },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'Uint8Array', property: 'fromBase64', message },
    { object: 'Intl', property: 'ListFormat', message },
    { object: 'Intl', property: 'PluralRules', message },
    { object: 'Intl', property: 'RelativeTimeFormat', message },
    { object: 'Intl', property: 'Segmenter', message },
  ],
  'no-restricted-syntax': [
    'error',
    {
      // Iterator helpers, such as `map.values().filter(...)`.
      selector:
        "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']",
      message,
    },
  ],
}

export default defineConfig(
  globalIgnores([
    '**/build/',
    '**/dist/',
    '**/generated/',
    '.data/',
    'playwright-report/',
    'src/backend/',
    'src/mobile/android/',
    'src/mobile/ios/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/*/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/*/src/**', 'src/mobile/index.js'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/dev(/|$)',
              message: 'Only entry points in dev/ and tests import stand-ins.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/client-core/src/**', 'src/mobile/src/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: hermesRules,
  }
)

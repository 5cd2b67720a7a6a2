import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@poker-journal/dev|(\\.\\./)+(dev|test|bench))/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@poker-journal/(mobile|server))',
  message: 'Packages must not import React, Expo or an app.',
};
const WORKSPACE_IMPORTS = {
  regex: '^(@poker-journal/|node:)',
  message: 'A pure package must not import another workspace or a Node module.',
};
const DEVICE_IMPORTS = {
  regex: '/device/',
  message: 'Only index.tsx imports device adapters. Use useServices().',
};
const FEATURE_IMPORTS = { regex: '/features/', message: 'ui/ must not import a feature.' };
const PACKAGE_ROOT_IMPORTS = {
  regex: '^(lucide-react-native|@expo-google-fonts/inter|date-fns)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles everything that the package root exports.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, PACKAGE_ROOT_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{ios,android}', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // tsc and the test runners resolve every import; these rules repeat that work slowly.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'fc.assert returns a promise. Without await, the test ends before its property.',
        },
      ],
    },
  },
  restrictImports(['apps/**'], []),
  restrictImports(['packages/**'], [FRAMEWORK_IMPORTS]),
  restrictImports(['packages/{poker,journal}/**'], [FRAMEWORK_IMPORTS, WORKSPACE_IMPORTS]),
  restrictImports(['apps/mobile/src/**'], [DEVICE_IMPORTS]),
  restrictImports(['apps/mobile/src/ui/**'], [DEVICE_IMPORTS, FEATURE_IMPORTS]),
);

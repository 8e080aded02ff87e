/** Builds a zone in which `target` may not import from `from`. */
function forbidImports(target, from, message) {
  return { target, from, message };
}

const SHIPPED_APP = ['./app', './App.tsx', './index.js'];

const importZones = [
  forbidImports(
    [...SHIPPED_APP, './contract', './functions'],
    ['./dev', './__tests__'],
    'Shipped code must not import development code.',
  ),
  forbidImports(SHIPPED_APP, './functions', 'Use contract/.'),
  forbidImports('./functions', './app', 'Use contract/.'),
  forbidImports(
    './contract',
    ['./app', './functions'],
    'contract/ depends on neither side.',
  ),
  {
    target: './app/engine',
    from: './app',
    except: ['./engine'],
    message: 'The engine imports only contract/.',
  },
  forbidImports(
    ['./app/screens', './app/components', './app/navigation'],
    './app/services',
    'Screens reach services through redux.',
  ),
  forbidImports(
    ['./app/redux', './app/services'],
    ['./app/screens', './app/components', './app/navigation'],
    'State and services do not depend on the interface.',
  ),
  forbidImports(
    './functions/src/domain',
    ['./functions/src/ai', './functions/src/handlers', './functions/src/store'],
    'domain/ holds pure rules.',
  ),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['node_modules', 'functions/lib', '.dev', 'android', 'ios'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: importZones }],
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'app/**', 'contract/**', 'functions/src/**'],
      rules: { 'no-console': 'error' },
    },
    {
      files: ['app/engine/**', 'contract/**', 'functions/src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react*', 'firebase*', '@reduxjs/*'] },
        ],
      },
    },
    {
      files: ['__tests__/**', 'dev/**', 'functions/**'],
      env: { node: true, es2022: true },
    },
  ],
};

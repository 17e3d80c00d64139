module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', 'test-results', 'src/api/schema.d.ts', '!.*.js'],
  rules: {
    'no-undef': 'error',
    'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['src/**', 'App.js', 'index.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['**/dev/**', '**/test/**'] },
        ],
      },
    },
    { files: ['dev/**', 'server/**', 'test/e2e/**'], env: { browser: true } },
    { files: ['dev/**', 'test/**', '*.config.js'], env: { node: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};

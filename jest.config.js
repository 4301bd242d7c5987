const project = (platform) => {
  const {
    watchPlugins: _watchPlugins,
    passWithNoTests: _passWithNoTests,
    transform: { '\\.[jt]sx?$': _babel, ...assetTransforms },
    ...preset
  } = require(`jest-expo/${platform}/jest-preset`)

  return {
    ...preset,
    displayName: platform,
    // Names the transform cache, which checkouts on one machine then share.
    id: `fanleaf-${platform}`,
    roots: ['<rootDir>/packages/app/src'],
    testMatch: ['**/__tests__/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: '<rootDir>/test/setup/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/packages/app/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: {
      ...assetTransforms,
      '\\.m?[jt]sx?$': ['<rootDir>/test/setup/transform-code.js', { platform }],
      '\\.css$': ['<rootDir>/test/setup/transform-styles.js', { platform }],
    },
    transformIgnorePatterns: [require('./test/setup/transform-code').UNTOUCHED],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/setup/native-modules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/strict-console.js'],
  }
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // A file's first test loads the whole app, and compiles it on a cold cache.
  testTimeout: 300_000,
}

// Screens run under each phone's preset, against the real server. Logic runs in Vitest.
module.exports = {
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  maxWorkers: 2,
  testTimeout: 180_000,
  // React Native's own mocks leave timers running.
  forceExit: true,
  projects: ['ios', 'android'].map((os) => ({
    preset: `jest-expo/${os}`,
    displayName: os,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform: os },
          plugins: ['dynamic-import-node'],
        },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?(react-native|expo|react-navigation|standard-navigation|shopify|formatjs|noble|d3-|internmap|birpc|escape-goat|react-error-boundary|p-limit|yocto-queue))',
      '/(babel-preset|plugin)/',
    ],
    moduleNameMapper: {
      '\\.(css|wasm|whl|bin)$': '<rootDir>/test/asset.js',
      '^@/(.*)': '<rootDir>/$1',
      // Jest has no XMLHttpRequest, which axios uses on a phone.
      '^axios$': require.resolve('axios'),
    },
    setupFiles: ['<rootDir>/test/native-modules.ts'],
  })),
};

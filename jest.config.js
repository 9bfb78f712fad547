const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules. */
const ES_MODULE_PACKAGES = '@rapideditor|d3-|internmap';

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  const babelTransform = ['babel-jest', { caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/bench'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/mockNativeModules.js'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };

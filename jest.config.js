/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Tests talk to a loopback server, which needs axios's Node adapter and the Node build of ws.
    moduleNameMapper: {
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^ws$': '<rootDir>/node_modules/ws/index.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/environment.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms the React Native modules that load lazily.
  testTimeout: 60_000,
  // A worker grows with each file, and a large one can miss Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '600MB',
};

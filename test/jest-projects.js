const { join } = require('node:path');

const shared = {
  rootDir: join(__dirname, '..'),
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
  // A global is slow to look up in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Reflect', 'Set', 'String'],
};

const nodeProject = (pattern) => ({ ...shared, displayName: 'node', testEnvironment: 'node', testMatch: [pattern] });

const phoneProjects = (pattern) =>
  ['ios', 'android'].map((platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [pattern],
    // Time passes only while a test waits, so nothing fires between its steps. React's act() needs the three left real.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  }));

module.exports = { nodeProject, phoneProjects };

const { join } = require('node:path');

const shared = { rootDir: join(__dirname, '..'), modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'] };

const nodeProject = (pattern) => ({ ...shared, displayName: 'node', testEnvironment: 'node', testMatch: [pattern] });

const phoneProjects = (pattern) =>
  ['ios', 'android'].map((platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [pattern],
    // React's act() waits on these, and would hang after a test that faked them.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  }));

module.exports = { nodeProject, phoneProjects };

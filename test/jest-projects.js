const { transformIgnorePatterns } = require('jest-expo/jest-preset');
const { join } = require('node:path');

/** Tests stand beside their code. Plain logic (.test.ts) runs on Node, and screens (.test.tsx) under a phone's preset. */
const UNIT = '<rootDir>/{src,content,scripts,dev,modules}/**';

const shared = {
  rootDir: join(__dirname, '..'),
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
  // A global is slow to look up in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Reflect', 'Set', 'String'],
};

/** Already plain JavaScript, and the slowest of all to pass through Babel. */
const COMPILED = ['/Renderer/implementations/', '/expo/virtual/streams'];

const nodeProject = (pattern) => ({ ...shared, displayName: 'node', testEnvironment: 'node', testMatch: [pattern] });

const phoneProject = (platform, ...patterns) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: patterns,
  transformIgnorePatterns: [...transformIgnorePatterns, ...COMPILED],
  // Time passes only while a test waits, so nothing fires between its steps. React's act() needs the three left real.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

module.exports = { nodeProject, phoneProject, UNIT };

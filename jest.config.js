const { nodeProject, phoneProject, UNIT } = require('./test/jest-projects');

/** The store, the tabs and the system's bars differ between the phones. `test:acceptance` runs the rest on Android. */
const ON_BOTH_PHONES = '{HomeScreen,stores,ThemeContext}';

module.exports = {
  testTimeout: 60000,
  maxWorkers: '100%',
  testSequencer: './test/sequencer.js',
  projects: [
    nodeProject(`${UNIT}/*.test.ts`),
    phoneProject('ios', `${UNIT}/*.test.tsx`),
    phoneProject('android', `${UNIT}/${ON_BOTH_PHONES}.test.tsx`),
  ],
};

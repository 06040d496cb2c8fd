const { nodeProject, phoneProject, UNIT } = require('../jest-projects');

const ACCEPTANCE = '<rootDir>/test/acceptance/**';

module.exports = {
  rootDir: '../..',
  testTimeout: 180000,
  projects: [
    nodeProject(`${ACCEPTANCE}/*.test.ts`),
    phoneProject('ios', `${ACCEPTANCE}/*.test.tsx`),
    phoneProject('android', `${ACCEPTANCE}/*.test.tsx`, `${UNIT}/*.test.tsx`),
  ],
};

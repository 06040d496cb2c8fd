const { nodeProject, phoneProjects } = require('../jest-projects');

const ACCEPTANCE = '<rootDir>/test/acceptance/**';

module.exports = {
  rootDir: '../..',
  testTimeout: 180000,
  projects: [nodeProject(`${ACCEPTANCE}/*.test.ts`), ...phoneProjects(`${ACCEPTANCE}/*.test.tsx`)],
};

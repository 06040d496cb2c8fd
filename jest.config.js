const { nodeProject, phoneProjects } = require('./test/jest-projects');

// Screens and hooks (.test.tsx) run under both phone presets; plain logic (.test.ts) runs once, on Node.
const UNIT = '<rootDir>/{src,content,scripts,dev,modules}/**';

module.exports = {
  testTimeout: 60000,
  maxWorkers: '100%',
  projects: [nodeProject(`${UNIT}/*.test.ts`), ...phoneProjects(`${UNIT}/*.test.tsx`)],
};

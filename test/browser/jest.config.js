const { nodeProject } = require('../jest-projects');

module.exports = { ...nodeProject('<rootDir>/test/browser/*.test.ts'), testTimeout: 180000, maxWorkers: 2 };

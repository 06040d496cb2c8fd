const { join } = require('node:path');

// Metro already compiles for Hermes and loads a module at its first use. These options make Jest do the same, so a test
// compiles only the screens that it opens.
const preset = (lazyImports) => ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable', lazyImports }];

const isOfTests = (file = '') => /\.test\.tsx?$/.test(file) || file.startsWith(join(__dirname, 'test'));

module.exports = {
  presets: [preset(() => true)],
  // A test's helpers register hooks, which cannot wait.
  overrides: [{ test: isOfTests, presets: [preset(false)] }],
};

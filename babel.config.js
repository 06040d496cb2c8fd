// Metro already compiles for Hermes and loads a module at its first use. These options make Jest do the same, so a test
// compiles only the screens that it opens.
const preset = (lazyImports) => ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable', lazyImports }];

module.exports = {
  presets: [preset(() => true)],
  // A test's helpers register hooks, which cannot wait.
  overrides: [{ test: (file = '') => /\.test\.tsx?$/.test(file), presets: [preset(false)] }],
};

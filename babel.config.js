// Metro already compiles for Hermes and loads a module at its first use. These two options make Jest do the same, so a
// test compiles only the screens that it opens. The helpers in test/ register hooks, which cannot wait.
const asMetroDoes = {
  unstable_transformProfile: 'hermes-stable',
  lazyImports: (specifier) => !specifier.includes('/test/'),
};

module.exports = { presets: [['babel-preset-expo', asMetroDoes]] };

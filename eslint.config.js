const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

// Imports run one way: a layer may import only from its own row and the rows below it.
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['features'],
  ['components', 'hooks', 'contexts'],
  ['services'],
  ['routes.ts', 'constants', 'i18n'],
  ['liturgy'],
];
const unplaced = readdirSync(join(__dirname, 'src'), { withFileTypes: true }).find(
  (entry) => entry.isDirectory() && !LAYERS.flat().includes(entry.name),
);
if (unplaced) throw new Error(`Give src/${unplaced.name} a layer in eslint.config.js.`);

const inSource = (folders) => folders.map((folder) => `./src/${folder}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: inSource(layer),
  from: inSource(LAYERS.slice(0, index + 1).flat()),
}));
const featureZones = readdirSync(join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));
const releaseZone = {
  target: ['./src', './modules', './index.ts'],
  from: ['./dev', './test', './content', './scripts'],
};

// These pass in Jest and in a browser, and go wrong only on a phone.
const LATE_INSETS = { name: 'react-native-safe-area-context', importNames: ['SafeAreaView'], message: 'Use SafeArea.' };
const STALE_ZONE = { property: 'getHours', message: 'Use localTime, which follows a change of time zone.' };

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'ios/', 'android/'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, releaseZone] }] },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [LATE_INSETS] }],
      'no-restricted-properties': ['error', STALE_ZONE],
    },
  },
  {
    files: ['src/liturgy/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] }] },
  },
]);

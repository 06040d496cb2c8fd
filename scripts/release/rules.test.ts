import { androidFaults, bundleFaults, iosFaults, numberingFaults } from './rules';

describe('a bundle', () => {
  const faultsOf = ({ sources = [], assetHashes = ['database'] }) =>
    bundleFaults(
      { platform: 'ios', sources: ['/modules/store-billing/index.ts', ...sources], assetHashes },
      'database',
    );

  it('may hold folders of the same names deeper down', () => {
    expect(faultsOf({ sources: ['/src/services/content/database.ts', '/node_modules/a/dev/b.js'] })).toEqual([]);
  });

  it.each(['dev', 'test', 'content', 'scripts'])('may hold nothing from %s/', (folder) => {
    expect(faultsOf({ sources: [`/${folder}/a.ts`] })).toEqual([`The ios bundle holds ${folder}/a.ts.`]);
  });

  it('must carry the built database', () => {
    expect(faultsOf({ assetHashes: ['another'] })).toEqual(['The ios bundle lacks the content database.']);
  });

  it('must hold the real billing', () => {
    const bundle = { platform: 'ios', sources: ['/index.ts'], assetHashes: ['database'] };
    expect(bundleFaults(bundle, 'database')).toEqual(['The ios bundle lacks modules/store-billing.']);
  });

  it('may hold no analytics', () => {
    expect(faultsOf({ sources: ['/node_modules/a/node_modules/@sentry/core/index.js'] })).toEqual([
      'The ios bundle holds @sentry/core, which reports on its users.',
    ]);
  });
});

it('asks for each store’s build number', () => {
  expect(numberingFaults({ android: {}, ios: { buildNumber: '2' } })).toEqual(['app.json lacks android.versionCode.']);
  expect(numberingFaults({ android: { versionCode: 2 }, ios: {} })).toEqual(['app.json lacks ios.buildNumber.']);
});

describe('the Android project', () => {
  const camera = (more = '') => `<uses-permission android:name="android.permission.CAMERA" ${more}/>`;
  const faultsOf = ({ inside = '', backup = 'false', library = '', linked = ['store-billing'] }) =>
    androidFaults({
      linked,
      manifest: `<manifest>${inside}<application android:allowBackup="${backup}"/></manifest>`,
      libraryManifests: [`<manifest>${library}</manifest>`],
    });

  it('may block a permission that a library asks for', () => {
    expect(faultsOf({ library: camera(), inside: camera('tools:node="remove"') })).toEqual([]);
  });

  it.each([
    ['an unused permission', { inside: camera() }, 'CAMERA'],
    ['a library’s unused permission', { library: camera() }, 'CAMERA'],
    ['backups', { backup: 'true' }, 'allows backups'],
    ['missing billing', { linked: [] }, 'does not link store-billing'],
    ['an updater', { linked: ['store-billing', 'expo-updates'] }, 'expo-updates'],
    [
      'updates that are turned on',
      { inside: '<meta-data android:name="expo.modules.updates.ENABLED" android:value="true"/>' },
      'over-the-air',
    ],
  ])('fails on %s', (_, project, words) => {
    expect(faultsOf(project)).toEqual([expect.stringContaining(words)]);
  });
});

describe('the iOS project', () => {
  const faultsOf = ({ inside = '', linked = ['store-billing'] }) =>
    iosFaults({ linked, plists: [`<plist><dict>${inside}</dict></plist>`] });

  it('passes with updates turned off', () => {
    expect(faultsOf({ inside: '<key>EXUpdatesEnabled</key><false/>' })).toEqual([]);
  });

  it.each([
    ['a usage description', { inside: '<key>NSCameraUsageDescription</key><string>Why</string>' }, 'NSCamera'],
    ['backups', { inside: '<key>RCTAsyncStorageExcludeFromBackup</key><false/>' }, 'allows backups'],
    ['updates that are turned on', { inside: '<key>EXUpdatesEnabled</key><true/>' }, 'over-the-air'],
    ['missing billing', { linked: [] }, 'does not link store-billing'],
  ])('fails on %s', (_, project, words) => {
    expect(faultsOf(project)).toEqual([expect.stringContaining(words)]);
  });
});

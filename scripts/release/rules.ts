import { load } from 'cheerio';
import uniq from 'lodash/uniq';

import type { Bundle } from './bundles';
import type { AndroidProject, IosProject } from './nativeProjects';

const BILLING_MODULE = 'store-billing';
const NOT_FOR_RELEASE = /^\/(dev|test|content|scripts)\//;

/** Android grants each of these at install, with no prompt. */
const USED_PERMISSIONS = [
  // Subscriptions.
  'com.android.vending.BILLING',
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  // Haptics.
  'android.permission.VIBRATE',
  // expo-screen-capture, which hides the examination of conscience, cannot start without it on Android 14.
  'android.permission.DETECT_SCREEN_CAPTURE',
];

const UPDATERS = /^expo-updates$|code-?push|hot-updater/;
const TRACKERS =
  /analytics|insights|tracking|expo-observe|firebase|sentry|bugsnag|datadog|amplitude|mixpanel|posthog|appsflyer|fbsdk|mobile-ads/;

/** Keys of an iOS property list, each with the value that it must not have. */
const BANNED_SETTINGS = [
  { key: 'EXUpdatesEnabled', value: 'true', fault: 'turns on over-the-air updates' },
  { key: 'RCTAsyncStorageExcludeFromBackup', value: 'false', fault: 'allows backups' },
];

function packageFaults(packages: readonly string[]): string[] {
  return uniq(packages).flatMap((name) => {
    if (UPDATERS.test(name)) return `holds ${name}, which updates over the air`;
    return TRACKERS.test(name) ? `holds ${name}, which reports on its users` : [];
  });
}

function linkingFaults(linked: readonly string[]): string[] {
  return [...(linked.includes(BILLING_MODULE) ? [] : [`does not link ${BILLING_MODULE}`]), ...packageFaults(linked)];
}

export function bundleFaults({ platform, sources, assetHashes }: Bundle, databaseHash: string): string[] {
  const packages = sources.flatMap((source) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []);
  const faults = [
    ...sources.filter((source) => NOT_FOR_RELEASE.test(source)).map((source) => `holds ${source.slice(1)}`),
    ...packageFaults(packages),
  ];
  // This also shows that the paths still have the form that NOT_FOR_RELEASE looks for.
  if (!sources.includes(`/modules/${BILLING_MODULE}/index.ts`)) faults.push(`lacks modules/${BILLING_MODULE}`);
  if (!assetHashes.includes(databaseHash)) faults.push('lacks the content database');
  return faults.map((fault) => `The ${platform} bundle ${fault}.`);
}

/** Prebuild writes 1 for a number that app.json lacks, and the stores refuse a second upload under one number. */
export function numberingFaults(app: { android: { versionCode?: number }; ios: { buildNumber?: string } }): string[] {
  const numbers = { 'android.versionCode': app.android.versionCode, 'ios.buildNumber': app.ios.buildNumber };
  return Object.entries(numbers).flatMap(([name, number]) => (number ? [] : `app.json lacks ${name}.`));
}

function permissionsIn(manifest: string): { name: string; isRemoved: boolean }[] {
  return load(manifest, { xml: true })('uses-permission, uses-permission-sdk-23')
    .toArray()
    .map(({ attribs }) => ({ name: attribs['android:name'] ?? '', isRemoved: attribs['tools:node'] === 'remove' }));
}

export function androidFaults({ linked, manifest, libraryManifests }: AndroidProject): string[] {
  const blocked = permissionsIn(manifest).flatMap(({ name, isRemoved }) => (isRemoved ? name : []));
  const asked = [manifest, ...libraryManifests].flatMap(permissionsIn).map(({ name }) => name);
  const unused = uniq(asked).filter((name) => !blocked.includes(name) && !USED_PERMISSIONS.includes(name));
  const faults = [...linkingFaults(linked), ...unused.map((name) => `asks for ${name}, which Hodie does not use`)];

  const $ = load(manifest, { xml: true });
  const updates = $('meta-data').filter((_, { attribs }) => attribs['android:name'] === 'expo.modules.updates.ENABLED');
  if ($('application').attr('android:allowBackup') !== 'false') faults.push('allows backups');
  if (updates.attr('android:value') === 'true') faults.push('turns on over-the-air updates');
  return faults.map((fault) => `The Android project ${fault}.`);
}

export function iosFaults({ linked, plists }: IosProject): string[] {
  const faults = linkingFaults(linked);
  for (const plist of plists) {
    const $ = load(plist, { xml: true });
    for (const element of $('key')) {
      const name = $(element).text();
      const banned = BANNED_SETTINGS.find(({ key, value }) => key === name && $(element).next().is(value));
      if (banned) faults.push(banned.fault);
      if (name.includes('UsageDescription')) faults.push(`declares ${name}, which Hodie does not use`);
    }
  }
  return faults.map((fault) => `The iOS project ${fault}.`);
}

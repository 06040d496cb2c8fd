import { load } from 'cheerio';

import type { AndroidProject } from './nativeProjects';

function launchModeOf(manifest: string): string | undefined {
  return load(manifest, { xml: true })('activity[android\\:name=".MainActivity"]').attr('android:launchMode');
}

function styleItem(styles: string, style: string, item: string): string {
  return load(styles, { xml: true })(`style[name="${style}"] > item[name="android:${item}"]`).text();
}

function listsSuspendedPlans(billingBuild: string): boolean {
  const version = /billingclient:billing-ktx:([\d.]+)/.exec(billingBuild)?.[1] ?? '0';
  return version.localeCompare('8.1', 'en', { numeric: true }) >= 0;
}

/** Settings whose loss would show only on a phone. Each file in plugins/ gives the reason for its own. */
export function androidSettingFaults({ manifest, styles, billingBuild }: AndroidProject): string[] {
  const textStyle = styleItem(styles, 'AppTheme', 'textViewStyle').replace('@style/', '');
  const faults: string[] = [];
  if (!listsSuspendedPlans(billingBuild)) faults.push('has a Play Billing before 8.1, so it could bill twice');
  if (launchModeOf(manifest) !== 'singleTop') faults.push('is not singleTop, so a bank’s app would cancel a payment');
  if (styleItem(styles, textStyle, 'useBoundsForWidth') !== 'false') {
    faults.push('leaves useBoundsForWidth on, so a last word could vanish');
  }
  if (styleItem(styles, 'AppTheme', 'enforceNavigationBarContrast') !== 'false') {
    faults.push('enforces the navigation bar’s contrast, so the bar would not follow the theme');
  }
  return faults.map((fault) => `The Android project ${fault}.`);
}

import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Under Expo's `singleTask`, coming back by the app's icon closes whatever stands over the app. That would be Play's
 * payment sheet, for someone who had left it to confirm in a bank's app.
 */
const withSingleTop: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$['android:launchMode'] = 'singleTop';
    return mod;
  });

export default withSingleTop;

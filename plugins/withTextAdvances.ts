import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const TEXT_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

const ITEMS = [
  { parent: TEXT_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
  { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${TEXT_STYLE.name}` },
];

/**
 * From version 15, Android breaks lines by the letters' ink, while React Native measures them by their advances. A last
 * word can then fall on a line that was given no room (react-native#53286).
 */
const withTextAdvances: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const item of ITEMS) mod.modResults = assignStylesValue(mod.modResults, { add: true, ...item });
    return mod;
  });

export default withTextAdvances;

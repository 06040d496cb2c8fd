import { androidSettingFaults } from './androidSettings';

const SOUND = {
  manifest: '<activity android:name=".MainActivity" android:launchMode="singleTop"/>',
  billingBuild: "implementation 'com.android.billingclient:billing-ktx:8.1.0'",
  styles: `<resources>
    <style name="AppTheme">
      <item name="android:textViewStyle">@style/Words</item>
      <item name="android:enforceNavigationBarContrast">false</item>
    </style>
    <style name="Words"><item name="android:useBoundsForWidth">false</item></style>
  </resources>`,
};

const faultsWith = (file, old, changed) =>
  androidSettingFaults({ ...SOUND, [file]: SOUND[file].replace(old, changed) });

it.each(['8.1.0', '10.0.0'])('passes with Play Billing %s', (version) => {
  expect(faultsWith('billingBuild', '8.1.0', version)).toEqual([]);
});

it.each([
  ['could bill twice', 'billingBuild', '8.1.0', '8.0.0'],
  ['would cancel a payment', 'manifest', 'singleTop', 'singleTask'],
  ['could vanish', 'styles', 'Width">false', 'Width">true'],
  ['leaves useBoundsForWidth on', 'styles', '@style/Words', '@style/Another'],
  ['would not follow the theme', 'styles', 'Contrast">false', 'Contrast">true'],
])('says "%s" of a changed %s', (words, ...change) => {
  expect(faultsWith(...change)).toEqual([expect.stringContaining(words)]);
});

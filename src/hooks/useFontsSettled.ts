import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular';
import { EBGaramond_400Regular_Italic } from '@expo-google-fonts/eb-garamond/400Regular_Italic';
import { EBGaramond_600SemiBold } from '@expo-google-fonts/eb-garamond/600SemiBold';
import { NotoSansSymbols_400Regular } from '@expo-google-fonts/noto-sans-symbols/400Regular';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONTS } from '../constants/theme';

/** The only one of Font Awesome's four fonts that `Icon` draws from. */
const SOLID: string = FontAwesome5.getFontFamily('solid');

const FONT_FILES = {
  [FONTS.serif]: EBGaramond_400Regular,
  [FONTS.serifItalic]: EBGaramond_400Regular_Italic,
  [FONTS.serifBold]: EBGaramond_600SemiBold,
  [FONTS.symbols]: NotoSansSymbols_400Regular,
  [SOLID]: FontAwesome5.font[SOLID],
  ...Ionicons.font,
};

/** Loads the fonts, and says when that is over. If it fails, the system's fonts serve. */
export function useFontsSettled(): boolean {
  const [areLoaded, error] = useFonts(FONT_FILES);
  return areLoaded || error !== null;
}

import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular';
import { EBGaramond_400Regular_Italic } from '@expo-google-fonts/eb-garamond/400Regular_Italic';
import { EBGaramond_600SemiBold } from '@expo-google-fonts/eb-garamond/600SemiBold';
import { NotoSansSymbols_400Regular } from '@expo-google-fonts/noto-sans-symbols/400Regular';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme, useWindowDimensions } from 'react-native';

import { FONTS, fontScalesOf, PALETTES, type FontScales, type Palette } from '../constants/theme';
import { useSettings } from './SettingsContext';

const FONT_FILES = {
  [FONTS.serif]: EBGaramond_400Regular,
  [FONTS.serifItalic]: EBGaramond_400Regular_Italic,
  [FONTS.serifBold]: EBGaramond_600SemiBold,
  [FONTS.symbols]: NotoSansSymbols_400Regular,
  ...Ionicons.font,
  ...FontAwesome5.font,
};

const ThemeContext = createContext(PALETTES.light);
const FontScalesContext = createContext<FontScales>({ prayers: 1, controls: 1, bars: 1, header: 1 });

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance, fontStep } = useSettings();
  const system = useColorScheme();
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const { fontScale, width } = useWindowDimensions();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  // The keyboard and the system's bars follow the user's choice too.
  useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance), [appearance]);
  // The window shows behind the screens while they slide or rotate.
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  if (!fontsLoaded && !fontError) return null;
  return (
    <ThemeContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style={isDark ? 'light' : 'dark'} />
      <FontScalesContext value={fontScalesOf(fontScale, fontStep, width)}>{children}</FontScalesContext>
    </ThemeContext>
  );
}

export function usePalette(): Palette {
  return use(ThemeContext);
}

/** They follow the system's scale, without a listener for each text that asks. */
export function useFontScales(): FontScales {
  return use(FontScalesContext);
}

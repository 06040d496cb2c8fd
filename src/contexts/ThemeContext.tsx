import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme, useWindowDimensions } from 'react-native';

import { fontScalesOf, PALETTES, type FontScales, type Palette } from '../constants/theme';
import { useSettings } from './SettingsContext';

const ThemeContext = createContext(PALETTES.light);
const FontScalesContext = createContext<FontScales>({ prayers: 1, controls: 1, bars: 1, header: 1 });

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance, fontStep } = useSettings();
  const system = useColorScheme();
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const { fontScale, width } = useWindowDimensions();

  // The keyboard and the system's bars follow the user's choice too.
  useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance), [appearance]);
  // The window shows behind the screens while they slide or rotate.
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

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

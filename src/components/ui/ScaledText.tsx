import { StyleSheet, Text, type TextProps } from 'react-native';

import type { FontScales } from '../../constants/theme';
import { useFontScales } from '../../contexts/ThemeContext';

/**
 * Applies the system's font scale itself, to the letters and their lines alike. Android would grow the lines less than
 * the letters, and would not hold them to the limit (React Native's TextAttributeProps.kt).
 */
export function ScaledText({ among, style, ...props }: TextProps & { among: keyof FontScales }) {
  const scale = useFontScales()[among];
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const scaled = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return <Text allowFontScaling={false} style={[style, scaled]} {...props} />;
}

import { StyleSheet, type TextProps } from 'react-native';

import { FONTS, type FontScales, type Tone } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { ScaledText } from './ScaledText';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  centred?: boolean;
  /** It stands in a fixed bar, where it grows less with the system's font scale. */
  inBar?: boolean;
  among?: keyof FontScales;
}

export function AppText({ variant = 'body', tone = 'ink', centred, inBar, style, ...props }: AppTextProps) {
  const palette = usePalette();
  return (
    <ScaledText
      android_hyphenationFrequency="normal"
      among={inBar ? 'bars' : 'controls'}
      style={[variants[variant], { color: palette[tone] }, centred && styles.centred, styles.fitted, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: FONTS.serifBold, fontSize: 32, lineHeight: 37 },
  title: { fontFamily: FONTS.serifBold, fontSize: 21, lineHeight: 25 },
  longTitle: { fontFamily: FONTS.serifBold, fontSize: 17, lineHeight: 20 },
  name: { fontFamily: FONTS.serifBold, fontSize: 19, lineHeight: 23 },
  head: { fontFamily: FONTS.serifBold, fontSize: 16.5, lineHeight: 20 },
  tightHead: { fontFamily: FONTS.serifBold, fontSize: 15, lineHeight: 16.5 },
  latin: { fontFamily: FONTS.serifItalic, fontSize: 18, lineHeight: 23 },
  quote: { fontFamily: FONTS.serifItalic, fontSize: 16, lineHeight: 20 },
  incipit: { fontFamily: FONTS.serifItalic, fontSize: 15, lineHeight: 17 },
  body: { fontSize: 16, lineHeight: 22 },
  action: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12.5, lineHeight: 17 },
  capitals: { fontSize: 12, lineHeight: 17, fontWeight: '700', letterSpacing: 1.3, textTransform: 'uppercase' },
  tag: { fontSize: 11, lineHeight: 15, fontWeight: '700', letterSpacing: 0.7, textTransform: 'uppercase' },
  tab: { fontSize: 11, lineHeight: 15 },
});

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fitted: { flexShrink: 1, maxWidth: '100%' },
});

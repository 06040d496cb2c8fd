import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';

import type { Tone } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { Beads } from './Beads';
import { LineDrawing } from './LineDrawing';

/** What a missal needs and Ionicons lacks. */
const CHURCH_GLYPHS = {
  church: 'church',
  missal: 'bible',
  cross: 'cross',
  stand: 'male',
  sit: 'chair',
  kneel: 'pray',
  genuflect: 'angle-double-down',
};
type ChurchIcon = keyof typeof CHURCH_GLYPHS;
type GlyphName = ChurchIcon | keyof typeof Ionicons.glyphMap;

export type IconName = 'beads' | 'candle' | 'ring' | GlyphName;

const isChurchIcon = (name: IconName): name is ChurchIcon => name in CHURCH_GLYPHS;

function glyphOf(name: GlyphName): { fontFamily: string; letter: string; scale: number } {
  if (!isChurchIcon(name)) {
    const letter = String.fromCodePoint(Number(Ionicons.glyphMap[name]));
    return { fontFamily: Ionicons.getFontFamily(), letter, scale: 1 };
  }
  const letter = String.fromCodePoint(FontAwesome5.getRawGlyphMap('solid')[CHURCH_GLYPHS[name]]);
  // These glyphs fill their box, so they are drawn smaller to weigh the same.
  return { fontFamily: FontAwesome5.getFontFamily('solid'), letter, scale: 0.8 };
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** An icon is ornament: the control around it carries the label. A screen has dozens, so a glyph is one bare text. */
export function Icon({ name, size = 22, tone = 'primary' }: IconProps) {
  const color = usePalette()[tone];
  if (name === 'beads' || name === 'candle' || name === 'ring') {
    return (
      <View aria-hidden style={[styles.drawing, { width: size, height: size }]}>
        {name === 'beads' ? <Beads size={size} color={color} /> : <LineDrawing name={name} size={size} color={color} />}
      </View>
    );
  }
  const { fontFamily, letter, scale } = glyphOf(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { width: size, lineHeight: size, fontSize: size * scale, fontFamily, color }]}
    >
      {letter}
    </Text>
  );
}

/** An icon within a line of text, whose size and colour it takes. */
export function InlineIcon({ name }: { name: GlyphName }) {
  const { fontFamily, letter } = glyphOf(name);
  return <Text style={{ fontFamily }}>{letter}</Text>;
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', justifyContent: 'center' },
  glyph: { flexShrink: 0, textAlign: 'center' },
});

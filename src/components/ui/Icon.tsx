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

export type IconName = 'beads' | 'candle' | 'ring' | ChurchIcon | keyof typeof Ionicons.glyphMap;

const isChurchIcon = (name: IconName): name is ChurchIcon => name in CHURCH_GLYPHS;

function Glyph({ name, size, color }: { name: IconName; size: number; color: string }) {
  if (name === 'beads') return <Beads size={size} color={color} />;
  if (name === 'candle' || name === 'ring') return <LineDrawing name={name} size={size} color={color} />;
  // These glyphs fill their box, so they are drawn smaller to weigh the same.
  if (isChurchIcon(name)) return <FontAwesome5 name={CHURCH_GLYPHS[name]} size={size * 0.8} color={color} />;
  return <Ionicons name={name} size={size} color={color} />;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** An icon is ornament: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'primary' }: IconProps) {
  const color = usePalette()[tone];
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Glyph name={name} size={size} color={color} />
    </View>
  );
}

/** An icon within a line of text, whose size and colour it takes. */
export function InlineIcon({ name }: { name: keyof typeof Ionicons.glyphMap }) {
  return <Text style={styles.inline}>{String.fromCodePoint(Number(Ionicons.glyphMap[name]))}</Text>;
}

const styles = StyleSheet.create({
  inline: { fontFamily: Ionicons.getFontFamily() },
});

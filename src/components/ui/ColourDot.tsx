import { StyleSheet, View } from 'react-native';

import { RADIUS, VESTMENTS } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import type { Colour } from '../../liturgy/calendar/types';

/** Shows a liturgical colour. Words beside it must name it. */
export function ColourDot({ colour, large }: { colour: Colour; large?: boolean }) {
  const { gold } = usePalette();
  const backgroundColor = VESTMENTS[colour];
  const borderColor = colour === 'white' || colour === 'black' ? gold : backgroundColor;
  return <View style={[styles.dot, large && styles.large, { backgroundColor, borderColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 11, height: 11, borderWidth: 1, borderRadius: RADIUS.pill },
  // With its margins it is as wide as an icon's square.
  large: { width: 22, height: 22, marginHorizontal: 5 },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';

/** Groups rows, with a line between each two. */
export function Card({ children }: { children: ReactNode }) {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.line, borderColor: palette.line }]}>
      {Children.map(children, (child) => child && <View style={{ backgroundColor: palette.card }}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1, borderWidth: 1, borderRadius: RADIUS.lg, overflow: 'hidden' },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '../../../constants/theme';
import { useFontScales } from '../../../contexts/ThemeContext';

/** The longest word of any label, in the usual type. */
const LABEL_WIDTH = 82;
/** A tile's icon and padding, with its share of the page's margins. */
const AROUND_LABEL = 78;

/** Two columns, read across. Where the type is too large for two, there is one. */
export function TileGrid({ children }: { children: ReactNode }) {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const fitsTwo = AROUND_LABEL + LABEL_WIDTH * useFontScales().controls <= width / 2;
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width: fitsTwo ? '50%' : '100%' }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});

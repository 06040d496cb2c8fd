import chunk from 'lodash/chunk';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme';

/** Two equal columns. Where any label needs more than half the width, the second column goes under the first. */
export function TileGrid({ children }: { children: ReactNode }) {
  const tiles = Children.toArray(children);
  return (
    <View style={styles.grid}>
      {chunk(tiles, Math.ceil(tiles.length / 2)).map((column, index) => (
        <View key={index} style={styles.column}>
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  column: { minWidth: '50%', maxWidth: '100%', flexGrow: 1, gap: SPACE.sm, padding: SPACE.xs },
});

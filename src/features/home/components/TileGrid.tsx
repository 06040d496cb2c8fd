import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '../../../constants/theme';
import { useFontScales } from '../../../contexts/ThemeContext';
import { Tile, type TileProps } from './Tile';

/** The longest word of any label, in the usual type. */
const LABEL_WIDTH = 82;
/** A tile's icon and padding, with its share of the page's margins. */
const AROUND_LABEL = 78;

/** Two columns, read across. Where the type is too large for two, there is one. */
export function TileGrid({ tiles }: { tiles: readonly Omit<TileProps, 'isHalf'>[] }) {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const fitsTwo = AROUND_LABEL + LABEL_WIDTH * useFontScales().controls <= width / 2;
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <Tile key={tile.icon} isHalf={fitsTwo} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});

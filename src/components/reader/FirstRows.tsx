import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ThemeContext';
import type { ShownBlock } from './present';
import type { StartRow } from './useHeldPlace';

/** What a phone shows in the usual type. */
const ROWS = 14;

export interface RowsProps {
  shown: readonly ShownBlock[];
  startRow: StartRow;
  renderItem(row: { item: ShownBlock; index: number }): ReactElement;
}

/**
 * The rows at which a text opens, just as its list will show them. They need no measuring, so they are drawn at once, and
 * cover the list while it finds its place. Touches and screen readers go to the list.
 */
export function FirstRows({ shown, startRow: { index, offset }, renderItem }: RowsProps) {
  const paper = { backgroundColor: usePalette().page };
  const [first, ...rest] = shown
    .slice(index, index + ROWS)
    .map((item, row) => <Fragment key={item.block.id}>{renderItem({ item, index: index + row })}</Fragment>);
  // Both percentages are of the first row's height.
  return (
    <View aria-hidden testID="first-rows" style={styles.cover}>
      <View style={[paper, { transform: [{ translateY: `${-100 * offset}%` }] }]}>
        {first}
        <View style={[paper, styles.below]}>{rest}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  below: { position: 'absolute', top: '100%', width: '100%' },
});

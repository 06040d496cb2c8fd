import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { SafeArea } from '../ui/SafeArea';
import type { TextListProps } from './TextList';

/** What a phone shows in the usual type. */
const ROWS = 14;

/** The top of a text, just as `TextList` will show it. With nothing to measure, it is drawn in one pass. */
export function FirstRows({ shown, renderItem }: Pick<TextListProps, 'shown' | 'renderItem'>) {
  return (
    <SafeArea edges={['left', 'right']} style={styles.text}>
      {shown.slice(0, ROWS).map((item, index) => (
        <Fragment key={item.block.id}>{renderItem({ item, index })}</Fragment>
      ))}
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, overflow: 'hidden' },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { SafeArea } from '../ui/SafeArea';
import { FirstRows, type RowsProps } from './FirstRows';
import type { ShownBlock } from './present';
import type { ListListeners } from './useHeldPlace';

/** A prayer is scrolled slowly, and every row drawn ahead delays opening and a change of language. */
const DRAWN_AHEAD = 120;

/** The list is laid out anew for each batch of its first rows, which is two unless it is told. */
const FIRST_DRAW = { initialDrawBatchSize: 16 };

const keyOf = ({ block }: ShownBlock): string => block.id;

interface TextListProps extends RowsProps {
  ref: Ref<FlashListRef<ShownBlock>>;
  hasSettled: boolean;
  listeners: ListListeners;
}

/** The rows of a text, of which only those near the screen are drawn. */
export function TextList({ ref, shown, startRow, renderItem, hasSettled, listeners }: TextListProps) {
  const [height, setHeight] = useState(0);
  // A screen starts to slide in only once it is drawn. So its first rows go ahead, and the list joins them on the way.
  const hasList = useDeferredValue(true, false);
  return (
    <SafeArea edges={['left', 'right']} style={styles.text}>
      <View style={styles.text} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {hasList && (
          <FlashList
            ref={ref}
            testID="text"
            data={shown}
            keyExtractor={keyOf}
            initialScrollIndex={startRow.index > 0 ? startRow.index : undefined}
            renderItem={renderItem}
            // The space under the end lets the last blocks come to the top like any other.
            ListFooterComponent={
              <View testID="end" style={[styles.end, { minHeight: height - SPACE.xl }]}>
                <Icon name="cross" size={18} tone="gold" />
              </View>
            }
            drawDistance={DRAWN_AHEAD}
            overrideProps={FIRST_DRAW}
            scrollEventThrottle={16}
            {...listeners}
          />
        )}
        {!hasSettled && <FirstRows shown={shown} startRow={startRow} renderItem={renderItem} />}
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  end: { alignItems: 'center', padding: SPACE.xl },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { SafeArea } from '../ui/SafeArea';
import type { ShownBlock } from './present';
import type { ListListeners } from './useHeldPlace';

/** A prayer is scrolled slowly, and every row drawn ahead delays opening and a change of language. */
const DRAWN_AHEAD = 120;

/** The list is laid out anew for each batch of its first rows, which is two unless it is told. */
const FIRST_DRAW = { initialDrawBatchSize: 16 };

/** More rows than a screen holds. */
const FIRST_SCREEN = 40;

const keyOf = ({ block }: ShownBlock): string => block.id;

export interface TextListProps {
  ref: Ref<FlashListRef<ShownBlock>>;
  shown: readonly ShownBlock[];
  startIndex: number;
  renderItem(row: { item: ShownBlock; index: number }): ReactElement;
  listeners: ListListeners;
}

/** The rows of a text, of which only those near the screen are drawn. */
export function TextList({ ref, shown, startIndex, renderItem, listeners }: TextListProps) {
  const [height, setHeight] = useState(0);
  // The list makes room for every row before it shows one, so those below the first screen come a moment later.
  const isWhole = useDeferredValue(true, false);
  return (
    <SafeArea
      edges={['left', 'right']}
      style={styles.text}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <FlashList
        ref={ref}
        testID="text"
        data={isWhole ? shown : shown.slice(0, startIndex + FIRST_SCREEN)}
        keyExtractor={keyOf}
        initialScrollIndex={startIndex > 0 ? startIndex : undefined}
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
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  end: { alignItems: 'center', padding: SPACE.xl },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { useBookmarkActions, useBookmarks } from '../../hooks/useBookmarks';
import type { Block } from '../../liturgy/text';
import type { Place } from '../../services/storage/places';
import { Icon } from '../ui/Icon';
import { BlockRow } from './BlockRow';
import { Contents } from './Contents';
import { carryPlace, indexOfPlace, labelOfPlace } from './places';
import { present, type ShownBlock } from './present';
import { Toolbar } from './Toolbar';
import { useHeldPlace } from './useHeldPlace';
import { useRememberPlace } from './useRememberPlace';

export interface OpenTextProps {
  textId: string;
  title: string;
  blocks: readonly Block[];
  place: Place | undefined;
  /** Draws a control inside the text, under a block. */
  renderAfter?(block: Block): ReactNode;
  /** Stands between the text and the toolbar. */
  footer?: ReactNode;
}

/** A prayer is scrolled slowly, and every row drawn ahead delays opening and a change of language. */
const DRAWN_AHEAD = 120;

const keyOf = ({ block }: ShownBlock): string => block.id;
const typeOf = ({ block }: ShownBlock): string => block.style;

/** A text whose words have been read, with its toolbar. */
export function OpenText({ textId, title, blocks, place, renderAfter, footer }: OpenTextProps) {
  const { language, displayMode, fontStep } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const shown = useMemo(() => present(blocks, language, displayMode), [blocks, language, displayMode]);

  const [start] = useState(() => carryPlace(place, blocks, shown));
  const [startIndex] = useState(() => indexOfPlace(shown, start));
  const [topBlockId, setTopBlockId] = useState(start.blockId);
  const [listHeight, setListHeight] = useState(0);
  const [showsContents, setShowsContents] = useState(false);

  const list = useRef<FlashListRef<ShownBlock>>(null);
  const remember = useRememberPlace(textId);
  const { currentPlace, goTo, listeners } = useHeldPlace({
    list,
    blocks,
    shown,
    measure: `${fontStep} ${fontScale} ${width}`,
    start,
    onMove(reached, showsEnd) {
      setTopBlockId(reached.blockId);
      remember(reached, showsEnd);
    },
  });

  const bookmarks = useBookmarks().data ?? [];
  const { add } = useBookmarkActions();
  function bookmark(): void {
    void selectionAsync();
    add(textId, currentPlace(), labelOfPlace(shown, currentPlace(), title));
  }

  return (
    <>
      <SafeAreaView
        edges={['left', 'right']}
        style={styles.text}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      >
        <FlashList
          ref={list}
          testID="text"
          data={shown}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={startIndex > 0 ? startIndex : undefined}
          renderItem={({ item, index }) => (
            <>
              <BlockRow shown={item} isFirst={index === 0} />
              {renderAfter?.(item.block)}
            </>
          )}
          // The space under the end lets the last blocks come to the top like any other.
          ListFooterComponent={
            <View testID="end" style={[styles.end, { minHeight: listHeight - SPACE.xl }]}>
              <Icon name="cross" size={18} tone="gold" />
            </View>
          }
          drawDistance={DRAWN_AHEAD}
          scrollEventThrottle={16}
          {...listeners}
        />
      </SafeAreaView>
      {footer}
      <Toolbar
        isBookmarked={bookmarks.some((saved) => saved.textId === textId && saved.blockId === topBlockId)}
        onContents={() => setShowsContents(true)}
        onBookmark={bookmark}
      />
      {showsContents && (
        <Contents
          shown={shown}
          place={{ blockId: topBlockId, offset: 0 }}
          onChoose={goTo}
          onClose={() => setShowsContents(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  end: { alignItems: 'center', padding: SPACE.xl },
});

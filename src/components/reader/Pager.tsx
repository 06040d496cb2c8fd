import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { SPACE } from '../../constants/theme';
import { useTranslate } from '../../contexts/MenusContext';
import { usePalette } from '../../contexts/ThemeContext';
import { useNameText } from '../../hooks/useNameText';
import type { Sitting } from '../../hooks/useSitting';
import type { Place } from '../../liturgy/place';
import { formatTextRef, type TextKind, type TextRef } from '../../liturgy/textRef';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { pageStyles } from '../ui/Page';
import { SafeArea } from '../ui/SafeArea';
import type { OpenTextProps } from './OpenText';
import { PagerContents } from './PagerContents';
import { Reader } from './Reader';

interface PagerProps<Kind extends TextKind> extends Pick<OpenTextProps, 'renderAfter'> {
  sitting: Sitting<Kind>;
  /** In order. The sitting's text is one of them. */
  pages: readonly TextRef<Kind>[];
}

/** A finger that goes this far across is swiping, unless it has first gone this far up or down. */
const SLOP = 20;
/** A shorter swipe turns no page. */
const TURN = 60;
/** The left edge is the system's, for going back. */
const EDGE = 24;

/** A devotion that is read a page at a time. Each page is a text of its own, so a bookmark opens that page. */
export function Pager<Kind extends TextKind>({ sitting, pages, renderAfter }: PagerProps<Kind>) {
  const t = useTranslate();
  const palette = usePalette();
  const navigation = useNavigation();
  const nameText = useNameText();

  // From iOS 26, a swipe to the right anywhere on the screen would otherwise close it.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const index = pages.map(formatTextRef).indexOf(formatTextRef(sitting.text));
  const previous = pages[index - 1];
  const next = pages[index + 1];

  const turnTo = (page: TextRef<Kind> | undefined, place?: Place): void => {
    if (!page) return;
    sitting.turnTo(page, place);
    const { title, detail = title } = nameText(page);
    AccessibilityInfo.announceForAccessibility(detail);
  };

  const swipe = Gesture.Pan()
    .withTestId('turn')
    .runOnJS(true)
    .hitSlop({ left: -EDGE })
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && Math.abs(translationX) >= TURN) turnTo(translationX < 0 ? next : previous);
    });

  const footer = (
    <SafeArea
      edges={['left', 'right']}
      style={[styles.footer, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      <View testID="bar" style={styles.arrows}>
        <IconButton
          icon="arrow-back"
          label={t('devotions.pager.previous')}
          disabled={!previous}
          onPress={() => turnTo(previous)}
        />
        <AppText variant="small" tone="label" centred inBar>
          {nameText(sitting.text).detail}
        </AppText>
        <IconButton
          icon="arrow-forward"
          label={t('devotions.pager.next')}
          disabled={!next}
          onPress={() => turnTo(next)}
        />
      </View>
    </SafeArea>
  );

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={pageStyles.fill}>
          <Reader
            sitting={sitting}
            footer={footer}
            renderAfter={renderAfter}
            renderContents={(props) => <PagerContents {...props} pages={pages} text={sitting.text} onChoose={turnTo} />}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  arrows: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xl,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import type { Step } from '../../liturgy/text';
import type { Place } from '../../services/storage/places';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { pageStyles } from '../ui/Page';
import { Reader, type ReaderProps } from './Reader';

export interface PagerPage {
  id: string;
  /** Says where the page stands among the others: "3 of 14". */
  label: string;
  outline: readonly Step[];
}

interface PagerProps extends Pick<ReaderProps, 'header' | 'place'> {
  pages: readonly PagerPage[];
  /** The id of the page to show. If it names none, the first is shown. */
  current: string | undefined;
  textIdOfPage(id: string): string;
  onTurn(id: string): void;
}

/** It names no block, and the reader opens such a place at the top. */
const TOP: Place = { blockId: '', offset: 0 };

/** A finger that goes this far across is swiping, unless it has first gone this far up or down. */
const SLOP = 20;
/** A shorter swipe turns no page. */
const TURN = 60;
/** The left edge is the system's, for going back. */
const EDGE = 24;

/** A devotion that is read a page at a time. Each page is a text of its own, so a bookmark opens that page. */
export function Pager({ pages, current, textIdOfPage, onTurn, header, place = TOP }: PagerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();

  // From iOS 26, a swipe to the right anywhere on the screen would otherwise close it.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const page = pages.find(({ id }) => id === current) ?? pages[0];
  if (!page) return null;
  const previous = pages[pages.indexOf(page) - 1];
  const next = pages[pages.indexOf(page) + 1];

  const turnTo = (wanted: PagerPage | undefined): void => {
    if (!wanted) return;
    onTurn(wanted.id);
    AccessibilityInfo.announceForAccessibility(wanted.label);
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
    <SafeAreaView
      testID="bar"
      edges={['left', 'right']}
      style={[styles.footer, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      <IconButton
        icon="arrow-back"
        label={t('devotions.pager.previous')}
        disabled={!previous}
        onPress={() => turnTo(previous)}
      />
      <AppText variant="small" tone="label" centred inBar>
        {page.label}
      </AppText>
      <IconButton
        icon="arrow-forward"
        label={t('devotions.pager.next')}
        disabled={!next}
        onPress={() => turnTo(next)}
      />
    </SafeAreaView>
  );

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={pageStyles.fill}>
        <Reader textId={textIdOfPage(page.id)} header={header} outline={page.outline} place={place} footer={footer} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xl,
    borderTopWidth: 1,
  },
});

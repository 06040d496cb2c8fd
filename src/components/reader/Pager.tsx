import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { usePalette } from '../../contexts/ThemeContext';
import type { Step } from '../../liturgy/text';
import type { Place } from '../../services/storage/places';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { pageStyles } from '../ui/Page';
import { showNotice } from '../ui/showNotice';
import { Reader, type ReaderProps } from './Reader';

export interface PagerPage {
  id: string;
  /** Says where the page stands among the others: "3 of 14". */
  label: string;
  outline: readonly Step[];
}

interface PagerProps extends Pick<ReaderProps, 'header' | 'place'> {
  pages: readonly PagerPage[];
  /** The id of the page to show. Without it, the devotion goes on where it was broken off, or else begins. */
  current: string | undefined;
  /** Made by `textIdOf`. A page's own id is added to it. */
  textId: string;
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
export function Pager({ pages, current, textId, onTurn, header, place }: PagerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const store = useServices().pages;
  const [hasTurned, setTurned] = useState(false);
  const left = useQuery({
    queryKey: ['page', textId],
    queryFn: async () => ({ at: await store.read(textId) }),
    gcTime: 0,
  });

  // From iOS 26, a swipe to the right anywhere on the screen would otherwise close it.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const page = pages.find(({ id }) => id === (current ?? left.data?.at)) ?? pages[0];
  if (!page || left.isPending) return null;
  const previous = pages[pages.indexOf(page) - 1];
  const next = pages[pages.indexOf(page) + 1];

  const turnTo = (wanted: PagerPage | undefined): void => {
    if (!wanted) return;
    setTurned(true);
    onTurn(wanted.id);
    const saved = wanted === pages.at(-1) ? store.forget(textId) : store.save(textId, wanted.id);
    saved.catch(() => showNotice(t('storage.placeNotSaved')));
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
        <Reader
          textId={`${textId}/${page.id}`}
          header={header}
          outline={page.outline}
          place={hasTurned ? TOP : place}
          footer={footer}
        />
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

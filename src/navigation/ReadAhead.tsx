import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { FlatList } from 'react-native';
import { Svg } from 'react-native-svg';

import { BlockRow } from '../components/reader/BlockRow';
import { OpenText } from '../components/reader/OpenText';
import { RunningHead } from '../components/reader/RunningHead';
import { useSittings } from '../contexts/SittingsContext';
import { useUsualMass } from '../features/latin-mass/hooks/useUsualMass';
import { useBlocks } from '../hooks/useBlocks';
import { useBookmarks } from '../hooks/useBookmarks';
import { useBuildNotice } from '../hooks/useBuildNotice';
import { useIsAtRest } from '../hooks/useIsAtRest';
import { useNow } from '../hooks/useNow';
import { useSitting } from '../hooks/useSitting';
import { isCalendarDate, type CivilDate } from '../liturgy/dates';
import { momentsOf } from '../liturgy/mass/scenes';
import { outlineOf } from '../liturgy/outline';
import { inViewOf, sittingNameOf } from '../liturgy/sitting';

/** Metro loads a module when one of its exports is first named. These are the slowest that a text or a list needs. */
const loadReader = () => [FlashList, FlatList, Svg, OpenText, BlockRow, RunningHead, useSitting, momentsOf];

/** Asks for all that the reader will, so that the answers stay in the cache. A failure is left for it to meet. */
function TodaysMass({ today }: { today: CivilDate }) {
  const usual = useUsualMass()(today);
  const chosen = useSittings().find(sittingNameOf(usual, today))?.text;
  useBlocks(outlineOf(chosen ? inViewOf(usual, chosen) : usual));
  useBuildNotice();
  useBookmarks();
  useEffect(() => void loadReader(), []);
  return null;
}

/** Draws nothing. While the user looks at Home, it gets today's Mass ready to open with no wait. */
export function ReadAhead() {
  const { today } = useNow();
  const isAtRest = useIsAtRest();
  return isAtRest && isCalendarDate(today) && <TodaysMass today={today} />;
}

import { useDeferredValue } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '../../../contexts/ThemeContext';
import type { Pose, Scene, Side, Spot } from '../../../liturgy/mass/scenes';

const WIDTH = 64;
const HEIGHT = 48;

const ALTAR = 'M32 2v9M29 5h6M5 22h54M9 15v22M55 15v22M5 37h54M2 42h60';
const BOOKS: Record<Side, string> = { left: 'M3 21l1.5-6h6.5l1.5 6z', right: 'M51.5 21l1.5-6h6.5l1.5 6z' };

/** Where the priest's feet are. */
const SPOTS: Record<Spot, string> = {
  left: '17 37',
  middle: '32 37',
  right: '47 37',
  foot: '32 47',
  rail: '32 46',
  pulpit: '53 39',
};

/** What stands between the priest and the people. */
const IN_FRONT: Partial<Record<Spot, string>> = {
  rail: 'M2 38h60M2 47h60M8 38v9M20 38v9M32 38v9M44 38v9M56 38v9',
  pulpit: 'M43 29h20l-3 12h-4v6h-6v-6h-4z',
};

const CHASUBLE = 'M-7.5 0C-7.5-8-7-14-3.5-18h7C7-14 7.5-8 7.5 0z';
const CROSS_OF_CHASUBLE = 'M0-14v10M-2.8-11h5.6';
const RAISED_ARMS = 'M-4.5-15L-5.5-21-2-28M4.5-15L5.5-21 2-28';
const ARMS: Partial<Record<Pose, string>> = {
  facing: 'M-5-13L-10-17M5-13L10-17',
  'lifting-host': RAISED_ARMS,
  'lifting-chalice': RAISED_ARMS,
};
const CHALICE = 'M-3.5-36h7c0 3-1.5 4-2.8 4.5v2.5l2.3 1.5h-6l2.3-1.5v-2.5c-1.3-.5-2.8-1.5-2.8-4.5z';

function Priest({ spot, pose }: { spot: Spot; pose: Pose }) {
  const { primary, card, gold, onHero } = usePalette();
  const isFacing = pose === 'facing';
  const arms = ARMS[pose];
  return (
    <G transform={`translate(${SPOTS[spot]})`}>
      <Circle cy={pose === 'bowing' ? -19.5 : -22} r={2.9} fill={isFacing ? card : primary} stroke={primary} />
      <Path d={CHASUBLE} fill={primary} />
      {!isFacing && <Path d={CROSS_OF_CHASUBLE} stroke={card} />}
      {arms && <Path d={arms} stroke={primary} strokeWidth={2.2} />}
      {pose === 'lifting-host' && <Circle cy={-32} r={4} fill={onHero} stroke={gold} />}
      {pose === 'lifting-chalice' && <Path d={CHALICE} fill={gold} />}
    </G>
  );
}

/** The altar from the pews, with the priest and the book. It is ornament: the words beside it say the same. */
export function AltarDrawing({ scene: { priest, book }, width }: { scene: Scene; width: number }) {
  const { gold, rubric, card } = usePalette();
  const inFront = priest && IN_FRONT[priest.spot];
  const size = { width, height: (width * HEIGHT) / WIDTH };
  // Contents has dozens of these, and its words do not wait for them.
  const areWordsShown = useDeferredValue(true, false);
  return (
    <View aria-hidden style={size}>
      {areWordsShown && (
        <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <G fill="none" strokeWidth={1.4} strokeLinecap="round" strokeLinejoin="round">
            <Path d={ALTAR} stroke={gold} />
            {book && <Path d={BOOKS[book]} fill={rubric} />}
            {priest && <Priest {...priest} />}
            {inFront && <Path d={inFront} fill={card} stroke={gold} />}
          </G>
        </Svg>
      )}
    </View>
  );
}

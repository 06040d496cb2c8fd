import compact from 'lodash/compact';
import { AccessibilityInfo, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useTranslate } from '../../contexts/MenusContext';
import { useFontScales, usePalette } from '../../contexts/ThemeContext';
import type { Bearings } from '../../liturgy/bearings';
import { isWithinCanon } from '../../liturgy/mass/landmarks';
import type { Moment } from '../../liturgy/mass/scenes';
import { AppText } from '../ui/AppText';
import { InlineIcon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SafeArea } from '../ui/SafeArea';
import { AltarDrawing } from './mass/AltarDrawing';
import type { Part } from './useParts';

/** Under this width, counted in type of the usual size, the bearings need a line of their own. */
const ROOMY = 360;
const DRAWING_WIDTH = 54;

interface RunningHeadProps {
  parts: readonly Part[];
  current: Part;
  /** In a Mass of either form. */
  bearings: Bearings | undefined;
  /** In the 1962 Mass, what is seen and heard. */
  moment: Moment | undefined;
  onStep(part: Part): void;
}

/** Stands over a long text and says where in it the reader is. It keeps one height, so that the text never jumps. */
export function RunningHead({ parts, current, bearings, moment, onStep }: RunningHeadProps) {
  const t = useTranslate();
  const palette = usePalette();
  const isTight = useWindowDimensions().width / useFontScales().bars < ROOMY;
  const name = moment && isWithinCanon(current.block) ? `${t('guide.canon')} · ${current.name}` : current.name;
  const posture = bearings?.posture && t(`postures.${bearings.posture}`);
  const silence = bearings?.silent && t('reader.silent');
  const rings = moment?.bell && t(`guide.rings.${moment.bell}`);
  const label = compact([
    name,
    posture,
    silence,
    rings && t('guide.bell', { rings }),
    moment?.priest && t(`guide.spots.${moment.priest.spot}`),
    moment?.book && t(`guide.book.${moment.book}`),
  ]).join('. ');

  const secondLine = bearings && (
    <AppText
      aria-hidden
      variant="caption"
      tone="muted"
      numberOfLines={1}
      adjustsFontSizeToFit
      inBar
      style={isTight && styles.ownLine}
    >
      <Text style={[styles.posture, { color: palette.label }]}>{posture ?? ' '}</Text>
      {silence && ` · ${silence}`}
      {rings && (
        <>
          {' · '}
          <InlineIcon name="notifications-outline" /> {rings}
        </>
      )}
    </AppText>
  );

  function stepper(direction: 'previous' | 'next') {
    const part = parts[parts.indexOf(current) + (direction === 'next' ? 1 : -1)];
    function step(): void {
      if (!part) return;
      onStep(part);
      AccessibilityInfo.announceForAccessibility(part.name);
    }
    const icon = direction === 'next' ? 'chevron-down' : 'chevron-up';
    return <IconButton icon={icon} label={t(`guide.${direction}`)} disabled={!part} onPress={step} />;
  }

  return (
    <View testID="bar" style={{ backgroundColor: palette.card }}>
      <SafeArea edges={['left', 'right']}>
        <View style={styles.line}>
          <View testID="running-head" accessible aria-label={label} style={styles.where}>
            {moment && <AltarDrawing scene={moment} width={DRAWING_WIDTH} />}
            <View aria-hidden style={styles.words}>
              <AppText
                variant={isTight ? 'tightHead' : 'head'}
                numberOfLines={isTight ? 2 : 1}
                adjustsFontSizeToFit
                inBar
              >
                {name}
              </AppText>
              {!isTight && secondLine}
            </View>
          </View>
          {stepper('previous')}
          {stepper('next')}
        </View>
        {isTight && secondLine}
      </SafeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: 2,
  },
  where: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
  ownLine: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  posture: { fontWeight: '700' },
});

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUCH_TARGET } from '../../constants/theme';
import { useFontScales } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface HeaderTitlesProps {
  title: string;
  subtitle?: string;
  /** Stands before the subtitle. */
  ornament?: ReactNode;
  /** Makes the subtitle a control, with a chevron. A screen reader says `label` in its place. */
  subtitleAction?: { label: string; onPress(): void };
}

/** About what one letter of a title takes of the screen's width, with its share of the buttons at each side. */
const LETTER_WIDTH = 14;
const SUBTITLE_HEIGHT = 17;

/** The two lines of a header. */
export function HeaderTitles({ title, subtitle, ornament, subtitleAction }: HeaderTitlesProps) {
  const isLong = title.length * LETTER_WIDTH * useFontScales().header > useWindowDimensions().width;
  const secondLine = subtitle ? (
    <View style={styles.subtitle}>
      {ornament}
      <AppText variant="caption" tone="muted" centred among="header">
        {subtitle}
      </AppText>
      {subtitleAction && <Icon name="chevron-down" size={13} tone="muted" />}
    </View>
  ) : null;

  return (
    <View testID="header" style={styles.titles}>
      <AppText role="heading" variant={isLong ? 'longTitle' : 'title'} centred among="header">
        {title}
      </AppText>
      {subtitleAction ? (
        <Touchable aria-label={subtitleAction.label} onPress={() => subtitleAction.onPress()} style={styles.overTitle}>
          {secondLine}
        </Touchable>
      ) : (
        secondLine
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  // One small line is too little for a thumb, so the target reaches up over the title.
  overTitle: { marginTop: SUBTITLE_HEIGHT - TOUCH_TARGET, paddingTop: TOUCH_TARGET - SUBTITLE_HEIGHT },
});

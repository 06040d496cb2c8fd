import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { useTranslate } from '../../contexts/MenusContext';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { SheetAnchor } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface PartRowProps {
  name: string;
  /** A small line under the name. */
  detail?: string;
  drawing?: ReactNode;
  isProper?: boolean;
  isHere: boolean;
  onPress(): void;
}

/** One line of Contents. */
export function PartRow({ name, detail, drawing, isProper, isHere, onPress }: PartRowProps) {
  const t = useTranslate();
  const palette = usePalette();
  return (
    <SheetAnchor active={isHere}>
      <Touchable
        aria-label={compact([name, detail, isProper && t('reader.proper')]).join(', ')}
        aria-selected={isHere}
        onPress={() => onPress()}
        style={[styles.row, isHere && { backgroundColor: palette.tint }]}
      >
        {drawing}
        <View style={styles.words}>
          <View style={styles.firstLine}>
            <AppText variant="name">{name}</AppText>
            {(isHere || isProper) && (
              <View style={isHere && [styles.here, { backgroundColor: palette.primary }]}>
                <AppText variant="tag" tone={isHere ? 'onPrimary' : 'label'}>
                  {t(isHere ? 'guide.here' : 'guide.proper')}
                </AppText>
              </View>
            )}
          </View>
          {detail ? (
            <AppText variant="caption" tone="muted">
              {detail}
            </AppText>
          ) : null}
        </View>
      </Touchable>
    </SheetAnchor>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  // In large type the tag drops under the name.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  here: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.sm },
});

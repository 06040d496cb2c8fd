import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useTranslate } from '../../contexts/MenusContext';
import { usePalette } from '../../contexts/ThemeContext';
import type { Posture } from '../../liturgy/text';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** A posture stands between two rules, so that nobody takes it for a button. */
export function PostureLine({ posture }: { posture: Posture }) {
  const t = useTranslate();
  const palette = usePalette();
  const label = t(`postures.${posture}`);
  const rule = <View style={[styles.rule, { backgroundColor: palette.gold }]} />;
  return (
    <View accessible accessibilityRole="text" aria-label={t('reader.posture', { posture: label })} style={styles.line}>
      {rule}
      <Icon name={posture} size={18} tone="label" />
      <AppText variant="capitals" tone="label">
        {label}
      </AppText>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    paddingVertical: SPACE.xs,
  },
  rule: { flex: 1, maxWidth: 66, height: 1, opacity: 0.7 },
});

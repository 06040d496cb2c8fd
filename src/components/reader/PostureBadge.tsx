import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import type { Posture } from '../../liturgy/text';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function PostureBadge({ posture }: { posture: Posture }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t(`postures.${posture}`);
  return (
    <View
      accessible
      accessibilityRole="text"
      aria-label={t('reader.posture', { posture: label })}
      style={[styles.badge, { borderColor: palette.gold }]}
    >
      <Icon name={posture} size={18} tone="label" />
      <AppText variant="small" tone="label" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { fontWeight: '700' },
});

import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslate } from '../../contexts/MenusContext';
import { usePalette } from '../../contexts/ThemeContext';

export function Loading() {
  const t = useTranslate();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={usePalette().gold}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

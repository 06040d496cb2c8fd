import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../../contexts/ThemeContext';

export function Loading() {
  const { t } = useTranslation();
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

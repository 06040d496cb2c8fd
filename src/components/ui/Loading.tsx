import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslate } from '../../contexts/MenusContext';
import { usePalette } from '../../contexts/ThemeContext';
import { useIsAtRest } from '../../hooks/useIsAtRest';

/** Most reads are over in a moment, so the spinner waits that long rather than flash. */
export function Loading() {
  const t = useTranslate();
  const { gold } = usePalette();
  const isSlow = useIsAtRest();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.fill}>
      {isSlow && <ActivityIndicator aria-hidden color={gold} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'center' },
});

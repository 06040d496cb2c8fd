import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';

export function Checking() {
  const t = useTranslate();
  return (
    <View style={styles.checking}>
      <ActivityIndicator size="large" color={usePalette().gold} />
      <AppText tone="muted" centred>
        {t('subscription.checking')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  checking: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg, padding: SPACE.xl },
});

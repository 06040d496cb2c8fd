import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface MessageProps {
  icon: IconName;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export function Message({ icon, text, children }: MessageProps) {
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <View style={[styles.disc, { backgroundColor: usePalette().tint }]}>
        <Icon name={icon} size={32} tone="label" />
      </View>
      <AppText tone="muted" centred>
        {text}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg, padding: SPACE.xl },
  disc: { padding: SPACE.lg + SPACE.xs, borderRadius: RADIUS.pill },
});

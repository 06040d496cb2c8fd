import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';

interface GroupProps {
  title: string;
  children: ReactNode;
}

/** A part of a screen under spaced capitals. */
export function Group({ title, children }: GroupProps) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="capitals" tone="label" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, marginTop: SPACE.xs },
  title: { paddingHorizontal: SPACE.xs },
});

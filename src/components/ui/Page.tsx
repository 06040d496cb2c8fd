import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '../../constants/theme';
import { Header, type HeaderProps } from './Header';
import { SafeArea } from './SafeArea';

interface PageProps {
  /** A screen in the stack has a header. A tab has none, and the tab bar takes the foot of the safe area. */
  header?: HeaderProps;
  children: ReactNode;
}

/** A screen of cards that scrolls. */
export function Page({ header, children }: PageProps) {
  return (
    <View style={pageStyles.fill}>
      {header && <Header {...header} />}
      <SafeArea edges={[header ? 'bottom' : 'top', 'left', 'right']} style={pageStyles.fill}>
        <ScrollView contentContainerStyle={pageStyles.column}>{children}</ScrollView>
      </SafeArea>
    </View>
  );
}

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', padding: SPACE.lg, gap: SPACE.md },
});

import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { GuardedPressable } from './GuardedPressable';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onClose(): void;
  /** How far through a long body to open, from 0 to 1. */
  opensAt?: number;
  children: ReactNode;
}

/** Stands at the foot of the screen for as long as it is rendered. */
export function Sheet({ title, onClose, opensAt = 0, children }: SheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const body = useRef<ScrollView>(null);

  function reveal(_: number, height: number): void {
    body.current?.scrollTo({ y: height * opensAt, animated: false });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <GuardedPressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View aria-modal onAccessibilityEscape={onClose} style={[styles.sheet, { backgroundColor: palette.page }]}>
          <View testID="bar" style={styles.head}>
            <AppText role="heading" variant="title" inBar>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            ref={body}
            onContentSizeChange={reveal}
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '85%',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.sm,
    paddingLeft: SPACE.lg + SPACE.xs,
  },
  body: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});

import { createContext, use, useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useTranslate } from '../../contexts/MenusContext';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { GuardedPressable } from './GuardedPressable';
import { IconButton } from './IconButton';

/** About two rows. */
const SHOWN_ABOVE = 120;

const AnchorContext = createContext<RefObject<View | null> | null>(null);

/** Wraps a row of a long sheet, which opens at the one that is `active`. */
export function SheetAnchor({ active, children }: { active: boolean; children: ReactNode }) {
  const anchor = use(AnchorContext);
  return (
    <View ref={active ? anchor : null} collapsable={false}>
      {children}
    </View>
  );
}

interface SheetProps {
  title: string;
  onClose(): void;
  /** Leads from a further page of the sheet back to its first. */
  onBack?(): void;
  /** Keeps its full height while the body changes. */
  tall?: boolean;
  /** Stays under the title while the body scrolls. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** Stands at the foot of the screen for as long as it is rendered. */
export function Sheet({ title, onClose, onBack, tall, pinned, children }: SheetProps) {
  const t = useTranslate();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const body = useRef<ScrollView>(null);
  const anchor = useRef<View>(null);
  const content = useRef<View>(null);
  const revealedAt = useRef<number>(undefined);

  function reveal(): void {
    if (!content.current) return;
    anchor.current?.measureLayout(content.current, (_, top) => {
      // Rows that arrive below the anchor must not undo the user's scrolling.
      if (top !== revealedAt.current) body.current?.scrollTo({ y: Math.max(0, top - SHOWN_ABOVE), animated: false });
      revealedAt.current = top;
    });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onBack ?? onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top, backgroundColor: palette.scrim }]}
      >
        <GuardedPressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, tall && styles.tall, { backgroundColor: palette.page }]}
        >
          <View testID="bar" style={styles.head}>
            {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
            <AppText role="heading" variant="title" inBar style={[styles.title, !onBack && styles.indented]}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {pinned && (
            <View testID="bar" style={styles.pinned}>
              {pinned}
            </View>
          )}
          <ScrollView key={title} ref={body} keyboardShouldPersistTaps="handled" onContentSizeChange={reveal}>
            <View ref={content} collapsable={false} style={[styles.body, { paddingBottom: insets.bottom + SPACE.lg }]}>
              <AnchorContext value={anchor}>{children}</AnchorContext>
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  tall: { flexGrow: 1 },
  head: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  title: { flex: 1 },
  indented: { marginLeft: SPACE.md },
  pinned: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  body: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});

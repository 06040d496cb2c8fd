import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SafeArea } from './SafeArea';
import { Touchable, type TouchableProps } from './Touchable';

interface BottomBarProps {
  role: 'tablist' | 'toolbar';
  children: ReactNode;
}

/** The bar under the thumb: the tabs, or the reader's tools. It grows with its labels. */
export function BottomBar({ role, children }: BottomBarProps) {
  const palette = usePalette();
  return (
    <SafeArea
      edges={['bottom', 'left', 'right']}
      style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      {/* VoiceOver calls a button a tab only inside a `tabbar`, a role that Android lacks. */}
      <View
        testID="bar"
        accessibilityRole={role === 'tablist' && Platform.OS === 'ios' ? 'tabbar' : role}
        style={styles.buttons}
      >
        {children}
      </View>
    </SafeArea>
  );
}

interface BarButtonProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'onPress'> {
  icon: IconName;
  label: string;
  selected?: boolean;
  /** It is at least as wide as its label, so that one word is never broken. */
  fitted?: boolean;
}

export function BarButton({ icon, label, selected, fitted, ...props }: BarButtonProps) {
  const tone = selected ? 'primary' : 'muted';
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.button, fitted && styles.fitted]}
      {...props}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="tab" tone={tone} centred inBar style={selected && styles.selected}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  buttons: { flexDirection: 'row' },
  button: {
    flexGrow: 1,
    flexBasis: 60,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: SPACE.sm,
  },
  fitted: { flexBasis: 'auto' },
  selected: { fontWeight: '700' },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type Tone } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  secondary: { fill: 'card', border: 'line', text: 'primary' },
  gold: { fill: 'accent', border: 'accent', text: 'hero' },
  goldOutline: { fill: 'hero', border: 'accent', text: 'accent' },
} satisfies Record<string, Record<string, Tone>>;

interface ButtonProps {
  label: string;
  /** A smaller line under the label. */
  detail?: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shows a spinner, and takes no press. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, detail, onPress, kind = 'primary', icon, busy, disabled }: ButtonProps) {
  const palette = usePalette();
  const { fill, border, text } = KINDS[kind];
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, { backgroundColor: palette[fill], borderColor: palette[border] }]}
    >
      {busy ? <ActivityIndicator color={palette[text]} /> : icon && <Icon name={icon} size={19} tone={text} />}
      <View style={styles.words}>
        <AppText variant="action" tone={text} centred>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" tone={text} centred>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  words: { flexShrink: 1 },
});

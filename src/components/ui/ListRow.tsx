import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'style' | 'children'> {
  title: string;
  /** A small line over the title. */
  overline?: string;
  /** Some words of a prayer, under the title. */
  quote?: string;
  /** A small line under the title. */
  detail?: string;
  /** A few Latin words that end the detail. */
  incipit?: string;
  icon?: IconName;
  /** Stands in place of an icon. */
  ornament?: ReactNode;
  /** Sets the row on the tint: today's, the current or the chosen one. Say so in words too. */
  highlighted?: boolean;
  endIcon?: IconName | null;
  compact?: boolean;
}

export function ListRow({
  title,
  overline,
  quote,
  detail,
  incipit,
  icon,
  ornament,
  highlighted,
  endIcon = 'chevron-forward',
  compact,
  ...props
}: ListRowProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={[overline, title, quote, detail, incipit].filter(Boolean).join(', ')}
      aria-selected={highlighted}
      style={[styles.row, compact && styles.compact, { backgroundColor: highlighted ? palette.tint : palette.card }]}
      {...props}
    >
      {icon ? <IconSquare name={icon} /> : ornament}
      <View style={styles.words}>
        {overline ? (
          <AppText variant="caption" tone={highlighted ? 'label' : 'muted'}>
            {overline}
          </AppText>
        ) : null}
        <AppText variant="name">{title}</AppText>
        {quote ? <AppText variant="quote">{quote}</AppText> : null}
        {detail ? (
          <AppText variant="caption" tone="muted">
            {incipit ? `${detail} · ` : detail}
            {incipit ? (
              <AppText variant="incipit" tone="muted">
                {incipit}
              </AppText>
            ) : null}
          </AppText>
        ) : null}
      </View>
      {endIcon && <Icon name={endIcon} size={18} tone={highlighted ? 'label' : 'muted'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  compact: { minHeight: 48, paddingVertical: SPACE.xs },
  words: { flex: 1 },
});

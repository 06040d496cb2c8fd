import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import type { IconName } from '../../../components/ui/Icon';
import { IconSquare } from '../../../components/ui/IconSquare';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { usePalette } from '../../../contexts/ThemeContext';

export interface TileProps {
  icon: IconName;
  label: string;
  /** It shares its line with another. */
  isHalf: boolean;
  onPress(): void;
}

export function Tile({ icon, label, isHalf, onPress }: TileProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isHalf && styles.half, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      <IconSquare name={icon} />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    flexBasis: '100%',
    flexGrow: 1,
    minHeight: 48,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  // Less than half, to leave room for the gap. The two then grow alike.
  half: { flexBasis: '40%' },
  label: { fontSize: 15 },
});

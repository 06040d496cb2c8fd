import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import type { IconName } from '../../../components/ui/Icon';
import { IconSquare } from '../../../components/ui/IconSquare';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { usePalette } from '../../../contexts/ThemeContext';

interface TileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function Tile({ icon, label, onPress }: TileProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: palette.card, borderColor: palette.line }]}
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
    flexGrow: 1,
    minHeight: 48,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  label: { fontSize: 15 },
});

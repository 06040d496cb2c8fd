import { StyleSheet, View } from 'react-native';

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

/** Takes half a row, or all of it where large type needs the room. */
export function Tile({ icon, label, onPress }: TileProps) {
  const palette = usePalette();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.tile, { backgroundColor: palette.card, borderColor: palette.line }]}
      >
        <IconSquare name={icon} />
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: '50%', maxWidth: '100%', flexGrow: 1, padding: SPACE.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  label: { fontSize: 15 },
});

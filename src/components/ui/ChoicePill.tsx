import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Chooser, type Choice } from './Chooser';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pill that shows what is chosen, and opens the options. */
export function ChoicePill<Value extends string>(choice: Choice<Value>) {
  const palette = usePalette();
  return (
    <Chooser {...choice}>
      {(open, chosen) => (
        <Touchable aria-label={`${choice.title}: ${chosen}`} onPress={open} style={styles.target}>
          <View style={[styles.pill, { backgroundColor: palette.card, borderColor: palette.line }]}>
            <AppText variant="small" inBar>
              {chosen}
            </AppText>
            <Icon name="chevron-down" size={14} tone="ink" />
          </View>
        </Touchable>
      )}
    </Chooser>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
});

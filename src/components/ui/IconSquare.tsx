import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

export function IconSquare({ name }: { name: IconName }) {
  return (
    <View style={[styles.square, { backgroundColor: usePalette().tint }]}>
      <Icon name={name} size={19} tone="label" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 32, height: 32, borderRadius: RADIUS.sm, alignItems: 'center', justifyContent: 'center' },
});

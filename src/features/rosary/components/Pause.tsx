import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { usePalette } from '../../../contexts/ThemeContext';

/** A short rule that sets a meditation apart from what follows it. */
export function Pause() {
  return <View testID="pause" style={[styles.rule, { backgroundColor: usePalette().gold }]} />;
}

const styles = StyleSheet.create({
  rule: { width: 2 * SPACE.xl, height: 1, alignSelf: 'center', marginVertical: SPACE.md },
});

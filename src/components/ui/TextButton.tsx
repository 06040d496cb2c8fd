import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
}

/** A word to press, for the right of a header. */
export function TextButton({ label, onPress }: TextButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant="action" tone="primary" inBar>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingLeft: SPACE.xs, paddingRight: SPACE.md },
});

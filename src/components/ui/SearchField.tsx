import { StyleSheet, TextInput, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { useFontScales, usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FONT_SIZE = 16;
const ICON_SIZE = 18;

function Lens() {
  return (
    <View style={styles.lens}>
      <Icon name="search-outline" size={ICON_SIZE} tone="muted" />
    </View>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

/** Stands above its results, and brings up the keyboard as it appears. */
export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { card, gold, ink, muted } = usePalette();
  const fontSize = FONT_SIZE * useFontScales().bars;
  return (
    <View>
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        value={value}
        onChangeText={onChange}
        allowFontScaling={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={[styles.field, { fontSize, color: ink, backgroundColor: card, borderColor: gold, outlineColor: gold }]}
      />
      <Lens />
    </View>
  );
}

/** Looks like the field, and leads to it. */
export function SearchButton({ label, onPress }: { label: string; onPress(): void }) {
  const { card, line } = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.field, { backgroundColor: card, borderColor: line }]}
    >
      <AppText tone="muted">{label}</AppText>
      <Lens />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg + ICON_SIZE + SPACE.sm,
    paddingRight: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  lens: { position: 'absolute', top: 0, bottom: 0, left: SPACE.lg, justifyContent: 'center', pointerEvents: 'none' },
});

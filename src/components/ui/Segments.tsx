import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import type { Choice } from './Chooser';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> extends Choice<Value> {
  inBar?: boolean;
}

/** Two or three options side by side, with the chosen one filled. In large type they stand one under another. */
export function Segments<Value extends string>({ title, options, value, onChoose, inBar }: SegmentsProps<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={title}
      style={[styles.track, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChoose(option.value)}
            style={[styles.segment, isChosen && { backgroundColor: palette.primary }]}
          >
            <AppText variant={isChosen ? 'action' : 'body'} tone={isChosen ? 'onPrimary' : 'ink'} centred inBar={inBar}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderWidth: 1, borderRadius: RADIUS.lg },
  segment: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.md },
});

import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/theme';
import { usePalette } from '../../../contexts/ThemeContext';

/** A field for private words, which grows with them. */
export function NoteBox(props: TextInputProps) {
  const palette = usePalette();
  const [height, setHeight] = useState(0);
  return (
    <View style={[styles.box, { backgroundColor: palette.page, borderColor: palette.line }]}>
      <TextInput
        {...props}
        multiline
        scrollEnabled={false}
        onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
        placeholderTextColor={palette.muted}
        // Each of these would hand the words to a system service that may keep them.
        autoCorrect={false}
        spellCheck={false}
        autoComplete="off"
        importantForAutofill="no"
        textContentType="none"
        style={[styles.words, { color: palette.ink, minHeight: Math.max(TOUCH_TARGET, height) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.sm },
  words: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm,
    fontSize: 16,
    textAlignVertical: 'top',
  },
});

import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { SPACE } from '../../constants/theme';
import { ScaledText } from '../ui/ScaledText';

const HANG = SPACE.lg;
const NO_BREAK_SPACE = '\u00a0';

interface StanzaProps extends AccessibilityProps {
  text: string;
  style: TextStyle;
  box: StyleProp<ViewStyle>;
  renderWord(word: string): ReactNode;
}

/**
 * Verse, with what runs over from each line indented. React Native has no text indent, so a line is a wrapping row of
 * its words, of which the first hangs out to the left. A screen reader hears the stanza whole.
 */
export function Stanza({ text, style, box, renderWord, ...spoken }: StanzaProps) {
  return (
    <View accessible style={box} {...spoken}>
      {text.split('\n').map((line, lineIndex) => (
        <View key={lineIndex} aria-hidden style={styles.line}>
          {line.split(' ').map((word, index, words) => (
            <ScaledText key={index} among="prayers" style={[style, index === 0 ? styles.first : styles.word]}>
              {renderWord(index < words.length - 1 ? word + NO_BREAK_SPACE : word)}
            </ScaledText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: HANG },
  first: { flexShrink: 1, marginLeft: -HANG },
  word: { flexShrink: 1 },
});

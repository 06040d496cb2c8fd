import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { SPACE } from '../../../constants/theme';

interface ParagraphsProps {
  title: string;
  lines: readonly string[];
}

/** A row of a card that is only to be read. */
export function Paragraphs({ title, lines }: ParagraphsProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="name">
        {title}
      </AppText>
      {lines.map((line) => (
        <AppText key={line} variant="small" tone="muted">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, padding: SPACE.md },
});

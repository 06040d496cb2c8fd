import { StyleSheet, Text } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { FONTS, SPACE } from '../../../constants/theme';
import { usePalette } from '../../../contexts/ThemeContext';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import type { CivilDate } from '../../../liturgy/dates';
import type { Hit } from '../../../liturgy/search/hit';
import { useDescribeHit } from '../hooks/useDescribeHit';

/** Some words of a text, under the name of their part and over that of the text. */
export function HitRow({ hit, today }: { hit: Hit; today: CivilDate }) {
  const { line } = usePalette();
  const openPlace = useOpenPlace();
  const { headings, where } = useDescribeHit(today)(hit);
  const part = headings.join(' · ');

  return (
    <Touchable
      aria-label={[part, hit.runs.map(({ text }) => text).join(''), where].filter(Boolean).join(', ')}
      onPress={() => openPlace(hit.text, hit.place)}
      style={styles.row}
    >
      {part ? (
        <AppText variant="caption" tone="label" style={styles.part}>
          {part}
        </AppText>
      ) : null}
      <AppText style={styles.words}>
        {hit.runs.map(({ text, found }, index) => (
          <Text key={index} style={found && [styles.found, { backgroundColor: line }]}>
            {text}
          </Text>
        ))}
      </AppText>
      {where ? (
        <AppText variant="caption" tone="muted">
          {where}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, padding: SPACE.md },
  part: { fontWeight: '700' },
  words: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 22 },
  found: { fontFamily: FONTS.serifBold },
});

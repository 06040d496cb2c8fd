import { StyleSheet, View } from 'react-native';

import { BlockRow } from '../../../components/reader/BlockRow';
import { present } from '../../../components/reader/present';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { useBlocks } from '../../../hooks/useBlocks';
import { isSpoken, type Step } from '../../../liturgy/text';

const SAMPLE: Step[] = [{ id: 'sample', part: 'sample', passage: 'mass/preface-dialogue' }];
const ROWS = 3;

/** A few rows of the Mass as the reader sets them. If they cannot be read, the paywall does without. */
export function ReaderSample() {
  const { language } = useSettings();
  const palette = usePalette();
  const { data: blocks = [], isPending } = useBlocks(SAMPLE);
  const rows = present(blocks.filter(isSpoken), language, 'side').filter(({ columns }) => columns.length > 0);

  if (rows.length === 0 && !isPending) return null;
  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      {rows.slice(0, ROWS).map((shown) => (
        <BlockRow key={shown.block.id} shown={shown} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height keeps the rows' room while they are read, so that the plans do not move under the thumb.
  page: { minHeight: 160, justifyContent: 'center', margin: 1, paddingVertical: SPACE.sm, borderRadius: RADIUS.xl - 1 },
});

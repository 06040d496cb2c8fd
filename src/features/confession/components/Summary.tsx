import { ScrollView, StyleSheet, View } from 'react-native';

import { PrayerText } from '../../../components/reader/PrayerText';
import type { ShownBlock } from '../../../components/reader/present';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Message } from '../../../components/ui/Message';
import { pageStyles } from '../../../components/ui/Page';
import { PRAYER_SIZES, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useExamination } from './ExaminationProvider';

interface SummaryProps {
  rows: readonly ShownBlock[];
  onShowAll(): void;
}

/** What was ticked or noted, together, to be read out in the confessional. */
export function Summary({ rows, onShowAll }: SummaryProps) {
  const t = useTranslate();
  const size = PRAYER_SIZES[useSettings().fontStep];
  const { answers } = useExamination().draft;

  const marked = rows
    .map((row) => ({ ...row, ...answers[row.block.id] }))
    .filter(({ checked, note }) => checked || note?.trim());
  const showAll = <Button kind="secondary" label={t('devotions.examination.showAll')} onPress={onShowAll} />;
  if (marked.length === 0) {
    return (
      <Message icon="checkbox-outline" text={t('devotions.examination.nothingMarked')}>
        {showAll}
      </Message>
    );
  }

  return (
    <ScrollView contentContainerStyle={pageStyles.column}>
      <Card>
        {marked.map(({ block, columns, checked, note }) => (
          <View key={block.id} style={styles.answer}>
            <Icon name={checked ? 'checkmark' : 'create-outline'} />
            <View style={styles.words}>
              {columns.map((column) => (
                <PrayerText key={column.language} block={block} column={column} size={size} />
              ))}
              {note?.trim() ? <AppText tone="label">{note.trim()}</AppText> : null}
            </View>
          </View>
        ))}
      </Card>
      {showAll}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  answer: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrayerText } from '../../../components/reader/PrayerText';
import { captionOf, type ShownBlock } from '../../../components/reader/present';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { PRAYER_SIZES, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useExamination } from './ExaminationProvider';
import { NoteBox } from './NoteBox';

export function Question({ question }: { question: ShownBlock }) {
  const t = useTranslate();
  const { fontStep } = useSettings();
  const { draft, answer } = useExamination();
  const [isWriting, setWriting] = useState(false);

  const { block, columns } = question;
  const { checked = false, note = '' } = draft.answers[block.id] ?? {};
  const words = captionOf(question);
  const showsNote = isWriting || note !== '';

  return (
    <View style={styles.question}>
      <View style={styles.line}>
        <Touchable
          role="checkbox"
          aria-label={words}
          aria-checked={checked}
          onPress={() => answer(block.id, { checked: !checked })}
          style={styles.tick}
        >
          <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} tone={checked ? 'primary' : 'muted'} />
          <View style={styles.words}>
            {columns.map((column) => (
              <PrayerText key={column.language} block={block} column={column} size={PRAYER_SIZES[fontStep]} />
            ))}
          </View>
        </Touchable>
        {!showsNote && (
          <IconButton
            icon="create-outline"
            label={t('devotions.examination.addNote', { question: words })}
            onPress={() => setWriting(true)}
          />
        )}
      </View>
      {showsNote && (
        <NoteBox
          autoFocus={isWriting}
          aria-label={t('devotions.examination.noteOn', { question: words })}
          placeholder={t('devotions.examination.note')}
          value={note}
          onChangeText={(text) => answer(block.id, { note: text })}
          // A box stays open when its last letter is deleted.
          onFocus={() => setWriting(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACE.sm, padding: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  tick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});

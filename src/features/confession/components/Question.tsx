import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { PrayerText } from '../../../components/reader/PrayerText';
import { captionOf, type ShownBlock } from '../../../components/reader/present';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { PRAYER_SIZES, RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { useExamination } from './ExaminationProvider';

export function Question({ question }: { question: ShownBlock }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontStep } = useSettings();
  const { draft, answer } = useExamination();

  const { block, columns } = question;
  const { checked = false, note = '' } = draft.answers[block.id] ?? {};
  const words = captionOf(question);

  return (
    <View style={styles.question}>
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
      <TextInput
        multiline
        scrollEnabled={false}
        aria-label={t('devotions.examination.noteOn', { question: words })}
        placeholder={t('devotions.examination.note')}
        placeholderTextColor={palette.muted}
        value={note}
        onChangeText={(text) => answer(block.id, { note: text })}
        // Each of these would hand the words to a system service that may keep them.
        autoCorrect={false}
        spellCheck={false}
        autoComplete="off"
        importantForAutofill="no"
        textContentType="none"
        style={[styles.note, { color: palette.ink, backgroundColor: palette.page, borderColor: palette.line }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACE.sm, padding: SPACE.md },
  tick: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  note: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm,
    fontSize: 16,
    textAlignVertical: 'top',
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
});

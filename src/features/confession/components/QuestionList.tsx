import groupBy from 'lodash/groupBy';
import { ScrollView, StyleSheet, View } from 'react-native';

import { captionOf, type ShownBlock } from '../../../components/reader/present';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { IconSquare } from '../../../components/ui/IconSquare';
import { pageStyles } from '../../../components/ui/Page';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { isSpoken } from '../../../liturgy/text';
import { MINUTES_KEPT } from './ExaminationProvider';
import { Question } from './Question';

/** One commandment, or the precepts of the Church, with its questions. */
function Part({ rows }: { rows: ShownBlock[] }) {
  const [title = '', commandment] = rows.filter(({ block }) => !isSpoken(block)).map(captionOf);
  const questions = rows.filter(({ block }) => isSpoken(block));
  return (
    <Group title={title}>
      {commandment ? (
        <AppText variant="name" tone="primary" style={styles.commandment}>
          {commandment}
        </AppText>
      ) : null}
      <Card>
        {questions.map((question) => (
          <Question key={question.block.id} question={question} />
        ))}
      </Card>
    </Group>
  );
}

export function QuestionList({ rows }: { rows: readonly ShownBlock[] }) {
  const t = useTranslate();
  const { displayMode } = useSettings();
  const parts = groupBy(rows, ({ block }) => block.part);

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyles.column}
    >
      <Card>
        <View style={styles.privacy}>
          <IconSquare name="lock-closed-outline" />
          <AppText variant="small">{t('devotions.examination.privacy', { minutes: MINUTES_KEPT })}</AppText>
        </View>
      </Card>
      <AppText variant="latin" tone="rubric">
        {t('devotions.examination.counsel')}
      </AppText>
      {displayMode === 'latin' && (
        <AppText variant="latin" tone="rubric">
          {t('reader.noLatin')}
        </AppText>
      )}
      {Object.entries(parts).map(([part, itsRows]) => (
        <Part key={part} rows={itsRows} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  commandment: { paddingHorizontal: SPACE.xs },
});

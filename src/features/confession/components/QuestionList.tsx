import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { captionOf, present, type ShownBlock } from '../../../components/reader/present';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ContentFault } from '../../../components/ui/ContentFault';
import { Group } from '../../../components/ui/Group';
import { IconSquare } from '../../../components/ui/IconSquare';
import { Loading } from '../../../components/ui/Loading';
import { pageStyles } from '../../../components/ui/Page';
import { SPACE } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { useBlocks } from '../../../hooks/useBlocks';
import { EXAMINATION } from '../../../liturgy/devotions/confession';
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

export function QuestionList() {
  const { t } = useTranslation();
  const { language, displayMode } = useSettings();
  const blocks = useBlocks(EXAMINATION);

  if (blocks.isError) return <ContentFault error={blocks.error} onRetry={blocks.refetch} />;
  if (blocks.isPending) return <Loading />;
  const parts = groupBy(present(blocks.data, language, displayMode), ({ block }) => block.part);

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
      {Object.entries(parts).map(([part, rows]) => (
        <Part key={part} rows={rows} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  commandment: { paddingHorizontal: SPACE.xs },
});

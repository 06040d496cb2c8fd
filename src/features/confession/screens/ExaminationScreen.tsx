import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { present } from '../../../components/reader/present';
import { useStayAwake } from '../../../components/reader/useStayAwake';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ContentFault } from '../../../components/ui/ContentFault';
import { Header } from '../../../components/ui/Header';
import { Loading } from '../../../components/ui/Loading';
import { pageStyles } from '../../../components/ui/Page';
import { SafeArea } from '../../../components/ui/SafeArea';
import { Sheet } from '../../../components/ui/Sheet';
import { showNotice } from '../../../components/ui/showNotice';
import { TextButton } from '../../../components/ui/TextButton';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useBlocks } from '../../../hooks/useBlocks';
import { EXAMINATION } from '../../../liturgy/devotions/confession';
import type { ScreenProps } from '../../../routes';
import { useExamination } from '../components/ExaminationProvider';
import { QuestionList } from '../components/QuestionList';
import { Summary } from '../components/Summary';
import { usePrivateScreen } from '../hooks/usePrivateScreen';

function Answers({ navigation, route }: ScreenProps<'examination'>) {
  const { language, displayMode } = useSettings();
  const blocks = useBlocks(EXAMINATION);
  if (blocks.isError) return <ContentFault error={blocks.error} onRetry={blocks.refetch} />;
  if (blocks.isPending) return <Loading />;

  const rows = present(blocks.data, language, displayMode);
  if (!route.params?.summary) return <QuestionList rows={rows} />;
  return <Summary rows={rows} onShowAll={() => navigation.setParams({ summary: false })} />;
}

export function ExaminationScreen(props: ScreenProps<'examination'>) {
  const t = useTranslate();
  const { draft, isAway, clear } = useExamination();
  const [isAsking, setAsking] = useState(false);
  usePrivateScreen();
  useStayAwake();

  function ask(): void {
    Keyboard.dismiss();
    setAsking(true);
  }

  function confirm(): void {
    setAsking(false);
    clear();
    showNotice(t('devotions.examination.cleared'));
  }

  return (
    // On iOS the list itself makes room for the keyboard.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={pageStyles.fill}>
      <Header
        title={t('devotions.confession.examination.title')}
        action={<TextButton label={t('devotions.examination.clear')} onPress={ask} />}
      />
      <SafeArea
        edges={['bottom', 'left', 'right']}
        aria-hidden={isAway}
        style={[pageStyles.fill, isAway && styles.unseen]}
      >
        {/* Each draft has new fields, so that the system's Undo cannot bring a wiped note back. */}
        <Answers key={draft.number} {...props} />
      </SafeArea>
      {isAsking && (
        <Sheet title={t('devotions.examination.clearTitle')} onClose={() => setAsking(false)}>
          <AppText>{t('devotions.examination.clearWarning')}</AppText>
          <Button label={t('devotions.examination.clearAll')} onPress={confirm} />
          <Button kind="secondary" label={t('devotions.examination.keep')} onPress={() => setAsking(false)} />
        </Sheet>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
});

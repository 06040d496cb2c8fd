import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { useStayAwake } from '../../../components/reader/useStayAwake';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { pageStyles } from '../../../components/ui/Page';
import { SafeArea } from '../../../components/ui/SafeArea';
import { Sheet } from '../../../components/ui/Sheet';
import { showNotice } from '../../../components/ui/showNotice';
import { TextButton } from '../../../components/ui/TextButton';
import { useExamination } from '../components/ExaminationProvider';
import { QuestionList } from '../components/QuestionList';
import { usePrivateScreen } from '../hooks/usePrivateScreen';

export function ExaminationScreen() {
  const { t } = useTranslation();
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
        <QuestionList key={draft.number} />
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

import { useDeferredValue, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';

import { Message } from '../../../components/ui/Message';
import { pageStyles } from '../../../components/ui/Page';
import { SafeArea } from '../../../components/ui/SafeArea';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useIsAtRest } from '../../../hooks/useIsAtRest';
import { indexMasses } from '../../../liturgy/ordo/findMasses';
import { judgeQuery, LONGEST_QUERY } from '../../../liturgy/search/query';
import type { ScreenProps } from '../../../routes';
import { Examples } from '../components/Examples';
import { Results } from '../components/Results';
import { SearchBar } from '../components/SearchBar';

/** What is typed lives in this screen's state alone, and goes with it. */
export function SearchScreen({ navigation }: ScreenProps<'search'>) {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed);
  const verdict = judgeQuery(sought);
  const { calendar } = useSettings();
  const isAtRest = useIsAtRest();
  useEffect(() => {
    if (isAtRest) indexMasses(calendar);
  }, [isAtRest, calendar]);

  useEffect(() => navigation.addListener('blur', Keyboard.dismiss), [navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={pageStyles.fill}>
      <SearchBar value={typed} onChange={setTyped} />
      <SafeArea edges={['bottom', 'left', 'right']} style={pageStyles.fill}>
        {verdict === 'too-short' && <Examples onChoose={setTyped} />}
        {verdict === 'too-long' && <Message icon="cut-outline" text={t('search.tooLong', { most: LONGEST_QUERY })} />}
        {verdict === 'sound' && <Results typed={sought} />}
      </SafeArea>
    </KeyboardAvoidingView>
  );
}

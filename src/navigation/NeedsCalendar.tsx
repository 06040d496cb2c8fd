import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateOutOfRange } from '../components/ui/DateOutOfRange';
import { Header } from '../components/ui/Header';
import { pageStyles } from '../components/ui/Page';
import { useTranslate } from '../contexts/MenusContext';
import { useNow } from '../contexts/NowContext';
import { isCalendarDate } from '../liturgy/dates';

/** Opens a screen only while the phone's date is one that the calendar covers, and otherwise says why not. */
export function NeedsCalendar({ children }: { children: ReactNode }) {
  const t = useTranslate();
  const { today } = useNow();
  if (isCalendarDate(today)) return children;
  return (
    <View style={pageStyles.fill}>
      <Header title={t('faults.dateTitle')} />
      <DateOutOfRange today={today} />
    </View>
  );
}

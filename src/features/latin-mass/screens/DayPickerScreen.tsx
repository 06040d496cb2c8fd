import { useState } from 'react';
import { View } from 'react-native';

import { Header } from '../../../components/ui/Header';
import { pageStyles } from '../../../components/ui/Page';
import { SafeArea } from '../../../components/ui/SafeArea';
import { TextButton } from '../../../components/ui/TextButton';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNow } from '../../../contexts/NowContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { partsOf, type CivilDate } from '../../../liturgy/dates';
import type { ScreenProps } from '../../../routes';
import { MonthBar } from '../components/MonthBar';
import { MonthList } from '../components/MonthList';
import { firstDayOf, type Month } from '../months';

export function DayPickerScreen({ navigation, route }: ScreenProps<'day-picker'>) {
  const t = useTranslate();
  const { calendar } = useSettings();
  const { today } = useNow();
  const [month, setMonth] = useState<Month>(partsOf(route.params.date));
  const open = (date: CivilDate): void => navigation.popTo('latin-mass', { date });

  return (
    <View style={pageStyles.fill}>
      <Header
        closes
        title={t('dayPicker.title')}
        subtitle={t(`calendars.${calendar}`)}
        action={<TextButton label={t('dayPicker.today')} onPress={() => open(today)} />}
      />
      <SafeArea edges={['bottom', 'left', 'right']} style={pageStyles.fill}>
        <MonthBar month={month} onChange={setMonth} />
        <MonthList key={firstDayOf(month)} month={month} chosen={route.params.date} onChoose={open} />
      </SafeArea>
    </View>
  );
}

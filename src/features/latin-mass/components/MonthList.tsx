import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { pageStyles } from '../../../components/ui/Page';
import { RADIUS } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { daysOfYear } from '../../../liturgy/calendar';
import { partsOf, type CivilDate } from '../../../liturgy/dates';
import type { Month } from '../months';
import { DayRow } from './DayRow';

/** How much of the list shows above the chosen day. */
const LEAD = 112;

interface MonthListProps {
  month: Month;
  chosen: CivilDate;
  onChoose(date: CivilDate): void;
}

export function MonthList({ month: { year, month }, chosen, onChoose }: MonthListProps) {
  const { calendar } = useSettings();
  const palette = usePalette();
  const scroller = useRef<ScrollView>(null);
  const days = daysOfYear(year, calendar).filter(({ date }) => partsOf(date).month === month);

  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    scroller.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - LEAD), animated: false });
  }

  return (
    <ScrollView ref={scroller} contentContainerStyle={[pageStyles.column, styles.underBar]}>
      <View style={[styles.days, { backgroundColor: palette.line, borderColor: palette.line }]}>
        {days.map((day) => (
          <View key={day.date} onLayout={day.date === chosen ? reveal : undefined}>
            <DayRow day={day} selected={day.date === chosen} onPress={() => onChoose(day.date)} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  underBar: { paddingTop: 0 },
  days: { gap: 1, borderWidth: 1, borderRadius: RADIUS.lg, overflow: 'hidden' },
});

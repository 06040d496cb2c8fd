import clamp from 'lodash/clamp';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import type { IconName } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Sheet } from '../../../components/ui/Sheet';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { FIRST_YEAR, LAST_YEAR } from '../../../liturgy/dates';
import { firstDayOf, type Month } from '../months';

interface MonthSheetProps {
  shown: Month;
  onChoose(month: Month): void;
  onClose(): void;
}

/** Jumps to any month of the calendar. The phones' own pickers ask for a day, and have no mode for a month. */
export function MonthSheet({ shown, onChoose, onClose }: MonthSheetProps) {
  const t = useTranslate();
  const palette = usePalette();
  const formatDate = useFormatDate();
  const [year, setYear] = useState(shown.year);
  const months = Array.from({ length: 12 }, (_, index) => ({ year, month: index + 1 }));

  function turnTo(next: number): void {
    setYear(next);
    AccessibilityInfo.announceForAccessibility(String(next));
  }

  function stepper(years: number, icon: IconName, label: string) {
    const next = clamp(year + years, FIRST_YEAR, LAST_YEAR);
    return <IconButton icon={icon} label={label} disabled={next === year} onPress={() => turnTo(next)} />;
  }

  return (
    <Sheet title={t('dayPicker.jump')} onClose={onClose}>
      <View style={styles.years}>
        {stepper(-10, 'play-back-outline', t('dayPicker.previousDecade'))}
        {stepper(-1, 'chevron-back', t('dayPicker.previousYear'))}
        <AppText variant="title">{year}</AppText>
        {stepper(1, 'chevron-forward', t('dayPicker.nextYear'))}
        {stepper(10, 'play-forward-outline', t('dayPicker.nextDecade'))}
      </View>
      <View style={styles.months}>
        {months.map((month) => {
          const isShown = firstDayOf(month) === firstDayOf(shown);
          return (
            <Touchable
              key={month.month}
              aria-label={formatDate(firstDayOf(month), 'monthAndYear')}
              aria-selected={isShown}
              onPress={() => onChoose(month)}
              style={[
                styles.month,
                { backgroundColor: isShown ? palette.primary : palette.card, borderColor: palette.line },
              ]}
            >
              <AppText tone={isShown ? 'onPrimary' : 'ink'}>{formatDate(firstDayOf(month), 'shortMonth')}</AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  month: { width: '30%', flexGrow: 1, alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.md },
});

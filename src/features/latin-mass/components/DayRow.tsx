import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { FONTS, RADIUS, SPACE, VESTMENTS } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import type { LiturgicalDay } from '../../../liturgy/calendar/types';
import { SUNDAY } from '../../../liturgy/calendar/weekdays';
import { partsOf } from '../../../liturgy/dates';

interface DayRowProps {
  day: LiturgicalDay;
  selected: boolean;
  onPress(): void;
}

/** Sundays and I class days have a filled date and a bold name, and the I class are red-letter days. */
export function DayRow({ day: { date, weekday, celebration, commemorations }, selected, onPress }: DayRowProps) {
  const t = useTranslate();
  const { language } = useSettings();
  const palette = usePalette();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();

  const title = celebration.name[language];
  const names = commemorations.map(({ name }) => name[language]).join('; ');
  const detail = describeDay(celebration) + (names && ` · ${t('day.commemorating', { names })}`);
  const isFirstClass = celebration.rank === 1;
  const standsOut = isFirstClass || weekday === SUNDAY;
  const fill = isFirstClass ? palette.rubric : palette.primary;

  return (
    <Touchable
      aria-label={`${formatDate(date, 'weekdayAndDay')}, ${title}, ${detail}`}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.row, { backgroundColor: selected ? palette.tint : palette.card }]}
    >
      <View style={[styles.date, standsOut && { backgroundColor: fill }]}>
        <AppText variant="tab" tone={standsOut ? 'onPrimary' : 'muted'}>
          {formatDate(date, 'shortWeekday')}
        </AppText>
        <AppText variant="name" tone={standsOut ? 'onPrimary' : 'ink'}>
          {partsOf(date).day}
        </AppText>
      </View>
      <View style={[styles.stole, { backgroundColor: VESTMENTS[celebration.colour], borderColor: palette.muted }]} />
      <View style={styles.words}>
        <AppText variant="name" tone={isFirstClass ? 'rubric' : 'ink'} style={!standsOut && styles.plain}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + 2,
    padding: SPACE.sm,
  },
  date: { minWidth: 40, alignItems: 'center', padding: SPACE.xs, borderRadius: RADIUS.sm },
  plain: { fontFamily: FONTS.serif },
  stole: { width: 6, height: 34, borderRadius: RADIUS.pill, borderWidth: StyleSheet.hairlineWidth },
  words: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACE, VESTMENTS } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import type { LiturgicalDay } from '../../../liturgy/calendar/types';
import { partsOf } from '../../../liturgy/dates';

interface DayRowProps {
  day: LiturgicalDay;
  selected: boolean;
  onPress(): void;
}

export function DayRow({ day: { date, celebration, commemorations }, selected, onPress }: DayRowProps) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const palette = usePalette();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();

  const title = celebration.name[language];
  const names = commemorations.map(({ name }) => name[language]).join('; ');
  const detail = describeDay(celebration) + (names && ` · ${t('day.commemorating', { names })}`);

  return (
    <Touchable
      aria-label={`${formatDate(date, 'weekdayAndDay')}, ${title}, ${detail}`}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.row, { backgroundColor: selected ? palette.tint : palette.card }]}
    >
      <View style={styles.date}>
        <AppText variant="tab" tone="muted">
          {formatDate(date, 'shortWeekday')}
        </AppText>
        <AppText variant="name">{partsOf(date).day}</AppText>
      </View>
      <View style={[styles.stole, { backgroundColor: VESTMENTS[celebration.colour], borderColor: palette.muted }]} />
      <View style={styles.words}>
        <AppText variant="name">{title}</AppText>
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
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  date: { minWidth: 32, alignItems: 'center' },
  stole: { width: 6, height: 34, borderRadius: RADIUS.pill, borderWidth: StyleSheet.hairlineWidth },
  words: { flex: 1 },
});

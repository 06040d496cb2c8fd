import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Page';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNow } from '../../../contexts/NowContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { twoDigits } from '../../../liturgy/dates';
import { CANONICAL_HOURS, canonicalHourAt, HOUR_NAMES, HOUR_STARTS, type CanonicalHour } from '../../../liturgy/hours';
import { feastBegunOn, SUNDAY_HOURS, sundayOf } from '../../../liturgy/office/sundayOffice';
import type { ScreenProps } from '../../../routes';

function bandOf(hour: CanonicalHour): { from: string; to: string } {
  const next = CANONICAL_HOURS[CANONICAL_HOURS.indexOf(hour) + 1];
  const end = next ? HOUR_STARTS[next] : 24;
  return { from: `${twoDigits(HOUR_STARTS[hour])}:00`, to: `${twoDigits(end - 1)}:59` };
}

export function HoursScreen({ navigation }: ScreenProps<'hours'>) {
  const t = useTranslate();
  const { language } = useSettings();
  const formatDate = useFormatDate();
  const now = useNow();
  const current = canonicalHourAt(now.hour);
  const sunday = sundayOf(now.today);
  const feast = feastBegunOn(sunday)?.celebration.name[language];

  return (
    <Page header={{ title: t('sections.hours') }}>
      <Group title={t('hours.littleOffice')}>
        <Card>
          {CANONICAL_HOURS.map((hour) => (
            <ListRow
              key={hour}
              overline={hour === current ? t('hours.now') : undefined}
              title={HOUR_NAMES[hour][language]}
              detail={t('hours.band', bandOf(hour))}
              highlighted={hour === current}
              onPress={() => navigation.navigate('little-office', { hour })}
            />
          ))}
        </Card>
      </Group>
      <Group title={t('hours.sundayOffice')}>
        <View style={styles.sunday}>
          <AppText variant="name">{sunday.celebration.name[language]}</AppText>
          <AppText variant="caption" tone="muted">
            {formatDate(sunday.date, 'day')}
          </AppText>
        </View>
        <Card>
          {SUNDAY_HOURS.map((hour) => (
            <ListRow
              key={hour}
              title={t(`hours.sundayHours.${hour}`)}
              detail={hour === 'vespers' && feast ? t('hours.firstVespers', { feast }) : undefined}
              onPress={() => navigation.navigate('sunday-office', { hour })}
            />
          ))}
        </Card>
      </Group>
    </Page>
  );
}

const styles = StyleSheet.create({
  sunday: { paddingHorizontal: SPACE.xs },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ColourDot } from '../../../components/ui/ColourDot';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { dayOf } from '../../../liturgy/calendar';
import type { CivilDate } from '../../../liturgy/dates';

export function TodayCard({ today }: { today: CivilDate }) {
  const { t } = useTranslation();
  const { language, calendar } = useSettings();
  const palette = usePalette();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();
  const { celebration } = dayOf(today, calendar);
  const hasMass = celebration.id !== 'good-friday';

  return (
    <View style={[styles.card, { backgroundColor: palette.hero }]}>
      <AppText variant="capitals" tone="accent">
        {formatDate(today, 'weekdayAndDay')}
      </AppText>
      <View>
        <AppText role="heading" variant="display" tone="onHero">
          {celebration.name[language]}
        </AppText>
        <AppText variant="latin" tone="onHero">
          {celebration.name.la}
        </AppText>
      </View>
      <View style={styles.rank}>
        <ColourDot colour={celebration.colour} />
        <AppText variant="small" tone="onHero">
          {describeDay(celebration)}
        </AppText>
      </View>
      <Button
        kind="gold"
        icon="book"
        label={t(hasMass ? 'home.openMass' : 'home.openService')}
        onPress={() => navigation.navigate('latin-mass')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg + SPACE.xs, borderRadius: RADIUS.xl },
  rank: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginBottom: SPACE.xs },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ColourDot } from '../../../components/ui/ColourDot';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { sentenceOf } from '../../../i18n/days';
import { dayOf, isChangedByNation } from '../../../liturgy/calendar';
import type { CivilDate } from '../../../liturgy/dates';

export function TodayCard({ today }: { today: CivilDate }) {
  const t = useTranslate();
  const { language, calendar } = useSettings();
  const palette = usePalette();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();
  const day = dayOf(today, calendar);
  const { celebration } = day;
  const hasMass = celebration.id !== 'good-friday';

  return (
    <View style={[styles.card, { backgroundColor: palette.hero }]}>
      <AppText variant="capitals" tone="accent">
        {formatDate(today, 'weekdayAndDay')} · {t('home.missal')}
      </AppText>
      {/* It grows only as far as a bar's text, since at twice its size "Pentecostes" is wider than a phone. */}
      <AppText role="heading" variant="display" tone="onHero" inBar testID="bar">
        {celebration.name[language]}
      </AppText>
      <View style={styles.rank}>
        <ColourDot colour={celebration.colour} />
        <AppText variant="small" tone="onHero">
          {describeDay(celebration)}
          {isChangedByNation(day) && ` · ${t(`calendars.${calendar}`)}`}
        </AppText>
      </View>
      <AppText variant="quote" tone="onHero">
        {sentenceOf(day, language)}
      </AppText>
      <View style={styles.buttons}>
        <View style={styles.mass}>
          <Button
            kind="gold"
            label={t(hasMass ? 'home.openMass' : 'home.openService')}
            onPress={() => navigation.navigate('latin-mass')}
          />
        </View>
        {hasMass && (
          <View style={styles.propers}>
            <Button
              kind="goldOutline"
              label={t('home.propers')}
              onPress={() => navigation.navigate('latin-mass', { only: 'propers' })}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACE.lg, borderRadius: RADIUS.xl },
  rank: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // Side by side the Mass takes the spare width. One under the other, each takes it all.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: 6 },
  mass: { flexGrow: 100, maxWidth: '100%' },
  propers: { flexGrow: 1 },
});

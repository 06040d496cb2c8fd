import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { useSettings } from '../../../contexts/SettingsContext';
import { useNameText } from '../../../hooks/useNameText';
import type { Now } from '../../../hooks/useNow';
import { ANTIPHON_NAMES, marianAntiphonOf } from '../../../liturgy/antiphons';
import { canonicalHourAt, HOUR_NAMES } from '../../../liturgy/hours';
import { nightMassAt } from '../../../liturgy/ordo';
import { mysteriesOf, MYSTERY_SET_NAMES } from '../../../liturgy/rosary';
import { useMassOfAnotherDay } from '../hooks/useMassOfAnotherDay';
import { TodayCard } from './TodayCard';

/** All of Home that depends on the day and the hour. */
export function Today({ today, hour }: Now) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const navigation = useNavigation();
  const nameText = useNameText();

  const nightMass = nightMassAt(today, hour);
  const chosenMass = useMassOfAnotherDay([today, nightMass?.date]);
  const mysteries = mysteriesOf(today);
  const canonicalHour = canonicalHourAt(hour);
  const antiphon = marianAntiphonOf(today);

  return (
    <>
      <TodayCard today={today} />
      <Card>
        {nightMass && (
          <ListRow
            highlighted
            icon="moon-outline"
            overline={t('home.tonight')}
            title={nightMass.title[language]}
            onPress={() => navigation.navigate('latin-mass', { date: nightMass.date, mass: nightMass.choice })}
          />
        )}
        {chosenMass && (
          <ListRow
            icon={SECTION_ICONS['latin-mass']}
            overline={t('home.continue')}
            {...nameText(chosenMass)}
            onPress={() => navigation.navigate('latin-mass', { date: chosenMass.date, calendar: chosenMass.calendar })}
          />
        )}
        <ListRow
          icon={SECTION_ICONS.rosary}
          overline={t('home.rosary')}
          title={MYSTERY_SET_NAMES[mysteries][language]}
          onPress={() => navigation.navigate('mysteries')}
        />
        <ListRow
          icon={SECTION_ICONS.hours}
          overline={t('home.hour')}
          title={HOUR_NAMES[canonicalHour][language]}
          onPress={() => navigation.navigate('little-office')}
        />
        <ListRow
          icon={SECTION_ICONS.marian}
          overline={t('home.antiphon')}
          title={ANTIPHON_NAMES[antiphon]}
          onPress={() => navigation.navigate('marian-antiphon')}
        />
      </Card>
    </>
  );
}

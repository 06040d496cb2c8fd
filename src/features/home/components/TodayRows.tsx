import { useNavigation } from '@react-navigation/native';

import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { SECTION_OF_TEXT } from '../../../constants/sections';
import { useTranslate } from '../../../contexts/MenusContext';
import type { Now } from '../../../contexts/NowContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useNameText } from '../../../hooks/useNameText';
import { ANTIPHON_NAMES, marianAntiphonOf } from '../../../liturgy/antiphons';
import { canonicalHourAt, HOUR_NAMES } from '../../../liturgy/hours';
import { offeredOnHome } from '../../../liturgy/mass/listings';
import { nightMassAt } from '../../../liturgy/ordo';
import { mysteriesOf, MYSTERY_SET_NAMES } from '../../../liturgy/rosary';
import { useMassOfAnotherDay } from '../hooks/useMassOfAnotherDay';

/** The other Masses and the prayers of this day and hour. */
export function TodayRows({ today, hour }: Now) {
  const t = useTranslate();
  const { language, calendar } = useSettings();
  const navigation = useNavigation();
  const nameText = useNameText();

  const nightMass = nightMassAt(today, hour);
  const chosenMass = useMassOfAnotherDay([today, nightMass?.date]);
  const prayers = [
    { route: 'mysteries', what: t('home.rosary'), title: MYSTERY_SET_NAMES[mysteriesOf(today)][language] },
    { route: 'little-office', what: t('home.hour'), title: HOUR_NAMES[canonicalHourAt(hour)][language] },
    { route: 'marian-antiphon', what: t('home.antiphon'), title: ANTIPHON_NAMES[marianAntiphonOf(today)] },
  ] as const;

  return (
    <Card>
      {nightMass && (
        <ListRow
          compact
          highlighted
          icon="moon-outline"
          overline={t('home.tonight')}
          title={nightMass.title[language]}
          onPress={() => navigation.navigate('latin-mass', { date: nightMass.date, mass: nightMass.choice })}
        />
      )}
      {offeredOnHome(today, calendar).map(({ id, title, reason }) => (
        <ListRow
          key={id}
          compact
          icon={id.endsWith('-heart') ? 'heart-outline' : SECTION_ICONS['latin-mass']}
          title={title[language]}
          detail={t('home.mayBeSaid', { reason: reason?.[language] })}
          onPress={() => navigation.navigate('latin-mass', { date: today, mass: id })}
        />
      ))}
      {chosenMass && (
        <ListRow
          compact
          icon={SECTION_ICONS['latin-mass']}
          overline={t('home.continue')}
          {...nameText(chosenMass)}
          onPress={() =>
            navigation.navigate('latin-mass', {
              date: chosenMass.date,
              calendar: chosenMass.calendar,
              only: chosenMass.only,
            })
          }
        />
      )}
      {prayers.map(({ route, what, title }) => (
        <ListRow
          key={route}
          compact
          aria-label={`${what}, ${title}`}
          icon={SECTION_ICONS[SECTION_OF_TEXT[route]]}
          title={title}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';

import { ColourDot } from '../../../components/ui/ColourDot';
import { ListRow } from '../../../components/ui/ListRow';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { nextDateOf } from '../../../liturgy/calendar/find';
import type { CivilDate } from '../../../liturgy/dates';
import { listingNamed } from '../../../liturgy/mass/listings';
import type { NamedMass } from '../../../liturgy/ordo/catalogue';

/** A feast opens on its next date, and a Mass that has no date opens today. */
export function MassRow({ mass, today }: { mass: NamedMass; today: CivilDate }) {
  const t = useTranslate();
  const { language, calendar } = useSettings();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const nextDate = mass.celebration && nextDateOf(mass.celebration, today, calendar);

  function open(): void {
    const { date, id } = listingNamed(mass.id, nextDate ?? today, calendar);
    navigation.navigate('latin-mass', { date, mass: id });
  }

  return (
    <ListRow
      ornament={<ColourDot large colour={mass.colour} />}
      title={mass.title[language]}
      detail={compact([t(`colours.${mass.colour}`), nextDate && formatDate(nextDate, 'dayAndYear')]).join(' · ')}
      onPress={open}
    />
  );
}

import uniqBy from 'lodash/uniqBy';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { nextDateOf } from '../../../liturgy/calendar/find';
import { listingNamed } from '../../../liturgy/mass/listings';
import type { NamedMass } from '../../../liturgy/ordo/catalogue';
import { findMasses } from '../../../liturgy/ordo/findMasses';
import { MassList, type MassListProps } from './MassList';

const MOST_SHOWN = 20;

interface MassesByNameProps extends Omit<MassListProps, 'masses'> {
  typed: string;
}

export function MassesByName({ typed, ordo, onChoose }: MassesByNameProps) {
  const t = useTranslate();
  const formatDate = useFormatDate();
  const { date, calendar } = ordo;

  /** A feast's next date tells it from the votive Mass of the same name. */
  function withItsDay({ id, title, celebration }: NamedMass) {
    const mass = listingNamed(id, date, calendar);
    const itsDay = mass.date === date ? celebration && nextDateOf(celebration, date, calendar) : mass.date;
    return { ...mass, title, remark: itsDay && formatDate(itsDay, 'dayAndYear') };
  }

  const found = findMasses(typed, calendar);
  const masses = uniqBy(found.slice(0, MOST_SHOWN).map(withItsDay), (mass) => `${mass.date} ${mass.id}`);
  const advise = (advice: 'hint' | 'none' | 'more') => (
    <AppText aria-live="polite" variant="small" tone="muted" centred style={styles.advice}>
      {t(`latinMass.byName.${advice}`)}
    </AppText>
  );

  if (found.length === 0) return advise(typed.trim() ? 'none' : 'hint');
  return (
    <>
      <MassList masses={masses} ordo={ordo} onChoose={onChoose} />
      {found.length > MOST_SHOWN && advise('more')}
    </>
  );
}

const styles = StyleSheet.create({
  advice: { padding: SPACE.lg },
});

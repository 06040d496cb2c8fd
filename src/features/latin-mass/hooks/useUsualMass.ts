import { useSettings } from '../../../contexts/SettingsContext';
import type { CivilDate } from '../../../liturgy/dates';
import { usualFormOn } from '../../../liturgy/ordo/usualForm';
import type { TextRef } from '../../../liturgy/textRef';

/** Gives the Mass that a day opens with, until another is chosen. */
export function useUsualMass(): (date: CivilDate) => TextRef<'latin-mass'> {
  const { calendar, massForm } = useSettings();
  return (date) => ({ kind: 'latin-mass', date, mass: 'day', calendar, form: usualFormOn(date, massForm) });
}

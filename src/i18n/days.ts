import { dayOf } from '../liturgy/calendar';
import type { LiturgicalDay, Season } from '../liturgy/calendar/types';
import { addDays } from '../liturgy/dates';
import type { Language } from '../liturgy/languages';
import { MENUS, type Menus } from './menus';

type Subject = keyof Menus['days'];

const FERIAS: Partial<Record<Season, Subject>> = {
  advent: 'feria-of-advent',
  christmas: 'feria-of-christmas',
  septuagesima: 'feria-of-septuagesima',
  easter: 'feria-of-easter',
  ascension: 'feria-of-ascension',
};

function kindOfFeria({ date, weekday, calendar, season, celebration: { repeats } }: LiturgicalDay): Subject {
  if (repeats?.id === 'epiphany') return 'feria-of-epiphany';
  if (FERIAS[season]) return FERIAS[season];
  const lastSunday = dayOf(addDays(date, -weekday), calendar).celebration;
  return lastSunday.id === repeats?.id ? 'feria' : 'feria-of-hidden-sunday';
}

function subjectOf(day: LiturgicalDay): string {
  const { id, precedence, repeats } = day.celebration;
  if (precedence === 'saturday-of-mary') return precedence;
  if (repeats && !id.startsWith('rogation')) return kindOfFeria(day);
  return id.replace(/-resumed$/, '');
}

/** One sentence on what the day keeps, short enough for two lines of Home. */
export function sentenceOf(day: LiturgicalDay, language: Language): string | undefined {
  const sentences: Partial<Record<string, string>> = MENUS[language].days;
  return sentences[subjectOf(day)];
}

import { isFeast } from '../calendar/celebration';
import type { CelebrationId } from '../calendar/ids';
import type { Celebration } from '../calendar/types';
import { partsOf, type CivilDate } from '../dates';
import { inEachLanguage, type Wording } from '../languages';
import type { Mass } from './mass';
import { SIBLINGS } from './masses/ofTheDay';
import type { AddedPrayers } from './types';

const MONTHS = {
  la: 'ianuarii februarii martii aprilis maii iunii iulii augusti septembris octobris novembris decembris',
  en: 'January February March April May June July August September October November December',
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  pt: 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
};

function dayAndMonth(date: CivilDate): Wording {
  const { month, day } = partsOf(date);
  const { la, en, es, pt } = inEachLanguage((language) => MONTHS[language].split(' ')[month - 1]);
  return { la: `${day} ${la}`, en: `${day} ${en}`, es: `${day} de ${es}`, pt: `${day === 1 ? '1º' : day} de ${pt}` };
}

const movedHere = ({ name }: Celebration, from: Wording): Wording => ({
  la: `${name.la}: celebratio a die ${from.la} translata`,
  en: `${name.en}, moved from ${from.en}`,
  es: `${name.es}: celebración trasladada del ${from.es}`,
  pt: `${name.pt}: celebração transferida de ${from.pt}`,
});

const movedAway = ({ name }: Celebration, to: Wording): Wording => ({
  la: `${name.la}: celebratio in diem ${to.la} transfertur`,
  en: `${name.en}: moved to ${to.en} this year`,
  es: `${name.es}: este año la celebración pasa al ${to.es}`,
  pt: `${name.pt}: neste ano a celebração passa para ${to.pt}`,
});

const givesWay = ({ name }: Celebration): Wording => ({
  la: `${name.la}: festum Missæ diei cedit`,
  en: `${name.en}: the feast gives way to the Mass of the day`,
  es: `${name.es}: la fiesta cede ante la Misa del día`,
  pt: `${name.pt}: a festa cede lugar à Missa do dia`,
});

/** What follows "the Mass", for the three Masses that a feria can repeat and that are not a Sunday's. */
const OF_FEAST: Partial<Record<CelebrationId, Wording>> = {
  'octave-day-of-christmas': {
    la: 'diei 1 ianuarii',
    en: 'of 1 January',
    es: 'del 1 de enero',
    pt: 'de 1º de janeiro',
  },
  epiphany: { la: 'de Epiphania', en: 'of the Epiphany', es: 'de la Epifanía', pt: 'da Epifania' },
  ascension: { la: 'de Ascensione', en: 'of the Ascension', es: 'de la Ascensión', pt: 'da Ascensão' },
};

function ofSunday({ name }: Celebration): Wording {
  // "Low Sunday" takes no article, and "the 2nd Sunday after Easter" does.
  const article = name.en.endsWith('Sunday') ? '' : 'the ';
  return { la: `de ${name.la}`, en: `of ${article}${name.en}`, es: `del ${name.es}`, pt: `do ${name.pt}` };
}

const repeated = (whose: Wording): Wording => ({
  la: `Feria: resumitur Missa ${whose.la}`,
  en: `Weekday: the Mass ${whose.en} is repeated`,
  es: `Feria: se repite la Misa ${whose.es}`,
  pt: `Dia de semana: repete-se a Missa ${whose.pt}`,
});

/** Not "repeated", since a feast may have kept it from being said on the Sunday. */
const borrowed = (whose: Wording): Wording => ({
  la: `Feria: dicitur Missa ${whose.la}`,
  en: `Weekday: the Mass ${whose.en} is said`,
  es: `Feria: se dice la Misa ${whose.es}`,
  pt: `Dia de semana: reza-se a Missa ${whose.pt}`,
});

const replaced = (whose: Wording): Wording => ({
  la: `Festum locum tenet Missæ ${whose.la}`,
  en: `The feast replaces the Mass ${whose.en}`,
  es: `La fiesta sustituye a la Misa ${whose.es}`,
  pt: `A festa substitui a Missa ${whose.pt}`,
});

const BY_LEAVE: Wording = {
  la: 'Hæc Missa hodie nonnisi ex speciali concessione dicitur',
  en: 'Today this Mass is said only by special leave',
  es: 'Hoy esta Misa solo se dice con permiso especial',
  pt: 'Hoje esta Missa só se reza com licença especial',
};

const impeded = ({ name }: AddedPrayers): Wording => ({
  la: `${name.la}: hodie orationes tantum Missæ diei adduntur`,
  en: `${name.en}: today only its prayers are said, within the Mass of the day`,
  es: `${name.es}: hoy solo se dicen sus oraciones, en la Misa del día`,
  pt: `${name.pt}: hoje rezam-se só as suas orações, na Missa do dia`,
});

/** Why this Mass is said, where the date would suggest another. One that the user chose needs a word only if barred. */
export function noteOf({ day, choice, of, rank, reason, joined }: Mass): Wording | undefined {
  if (reason === 'leave') return BY_LEAVE;
  const isOfTheDay = choice.id === 'day' || of === day.celebration || SIBLINGS.some(({ id }) => id === choice.id);
  if (!isOfTheDay) return undefined;

  if (joined) return impeded(joined);
  if (day.movedFrom) return movedHere(day.celebration, dayAndMonth(day.movedFrom));
  if (day.movedAway) return movedAway(day.movedAway.feast, dayAndMonth(day.movedAway.to));

  if (of.repeats) {
    const ofFeast = OF_FEAST[of.repeats.id];
    return ofFeast ? repeated(ofFeast) : borrowed(ofSunday(of.repeats));
  }

  const displaced = [...day.commemorations, ...day.omitted];
  const sunday = displaced.find(({ kind }) => kind === 'sunday');
  if (sunday) return replaced(ofSunday(sunday));
  const equalFeast = displaced.find((each) => isFeast(each) && each.rank === rank && each.rank < 4);
  return equalFeast && givesWay(equalFeast);
}

import type { Weekday } from '../../dates';
import { inEachLanguage, type Wording } from '../../languages';

const WEEKDAYS: Record<Weekday, Wording> = {
  0: { la: 'Dominica', en: 'Sunday', es: 'Domingo', pt: 'Domingo' },
  1: { la: 'Feria II', en: 'Monday', es: 'Lunes', pt: 'Segunda-feira' },
  2: { la: 'Feria III', en: 'Tuesday', es: 'Martes', pt: 'Terça-feira' },
  3: { la: 'Feria IV', en: 'Wednesday', es: 'Miércoles', pt: 'Quarta-feira' },
  4: { la: 'Feria V', en: 'Thursday', es: 'Jueves', pt: 'Quinta-feira' },
  5: { la: 'Feria VI', en: 'Friday', es: 'Viernes', pt: 'Sexta-feira' },
  6: { la: 'Sabbato', en: 'Saturday', es: 'Sábado', pt: 'Sábado' },
};

/** The seasons whose Sundays and weeks are counted. */
const SERIES = {
  advent: { la: 'Adventus', en: 'of Advent', es: 'de Adviento', pt: 'do Advento' },
  epiphany: { la: 'post Epiphaniam', en: 'after Epiphany', es: 'después de Epifanía', pt: 'depois da Epifania' },
  lent: { la: 'in Quadragesima', en: 'of Lent', es: 'de Cuaresma', pt: 'da Quaresma' },
  easter: { la: 'post Pascha', en: 'after Easter', es: 'después de Pascua', pt: 'depois da Páscoa' },
  pentecost: {
    la: 'post Pentecosten',
    en: 'after Pentecost',
    es: 'después de Pentecostés',
    pt: 'depois de Pentecostes',
  },
};
export type Series = keyof typeof SERIES;

/** What follows the weekday's name in a week that is not counted. */
// prettier-ignore
const NAMED_WEEKS = {
  christmastide: { la: 'temporis Nativitatis', en: 'in Christmastide', es: 'del tiempo de Navidad', pt: 'do tempo do Natal' },
  'after-epiphany': { la: 'post Epiphaniam', en: 'after the Epiphany', es: 'después de Epifanía', pt: 'depois da Epifania' },
  septuagesima: { la: 'post Septuagesimam', en: 'after Septuagesima', es: 'de Septuagésima', pt: 'da Septuagésima' },
  sexagesima: { la: 'post Sexagesimam', en: 'after Sexagesima', es: 'de Sexagésima', pt: 'da Sexagésima' },
  quinquagesima: { la: 'post Quinquagesimam', en: 'after Quinquagesima', es: 'de Quincuagésima', pt: 'da Quinquagésima' },
  'after-ashes': { la: 'post Cineres', en: 'after Ash Wednesday', es: 'después de Ceniza', pt: 'depois das Cinzas' },
  'passion-week': { la: 'hebdomadæ Passionis', en: 'in Passion Week', es: 'de Pasión', pt: 'da Semana da Paixão' },
  'holy-week': { la: 'Hebdomadæ Sanctæ', en: 'in Holy Week', es: 'Santo', pt: 'Santa' },
  easter: { la: 'infra Octavam Paschæ', en: 'in Easter Week', es: 'de Pascua', pt: 'da Oitava da Páscoa' },
  rogation: { la: 'in Rogationibus', en: 'in Rogationtide', es: 'de Rogativas', pt: 'das Rogações' },
  ascensiontide: { la: 'temporis Ascensionis', en: 'in Ascensiontide', es: 'del tiempo de la Ascensión', pt: 'do tempo da Ascensão' },
  pentecost: { la: 'infra Octavam Pentecostes', en: 'in Whit Week', es: 'de Pentecostés', pt: 'da Oitava de Pentecostes' },
};
export type NamedWeek = keyof typeof NAMED_WEEKS;

const EMBER_WEEKS = {
  advent: SERIES.advent,
  lent: SERIES.lent,
  pentecost: { la: 'Pentecostes', en: 'of Pentecost', es: 'de Pentecostés', pt: 'de Pentecostes' },
  september: { la: 'Septembris', en: 'of September', es: 'de septiembre', pt: 'de setembro' },
};
export type EmberWeek = keyof typeof EMBER_WEEKS;

const WEEKDAY_IDS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

type CountedWeek = `${Series}-${number}`;
type WeekId = CountedWeek | NamedWeek | `${EmberWeek}-ember`;

/** A day's id and its name, which are made from the same parts. */
export interface Title {
  id: CountedWeek | `${WeekId}-${(typeof WEEKDAY_IDS)[Weekday]}` | `epiphany-${number}-resumed` | 'christmas-octave';
  name: Wording;
}

const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const roman = (count: number): string => `${'X'.repeat(Math.floor(count / 10))}${ROMAN_UNITS[count % 10]}`;

const ENGLISH_ENDINGS: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd' };
const ordinal = (count: number): string => `${count}${ENGLISH_ENDINGS[count] ?? 'th'}`;

export function sundayTitle(series: Series, week: number): Title {
  const { la, en, es, pt } = SERIES[series];
  return {
    id: `${series}-${week}`,
    name: {
      la: `Dominica ${roman(week)} ${la}`,
      en: `${ordinal(week)} Sunday ${en}`,
      es: `Domingo ${roman(week)} ${es}`,
      pt: `${week}º Domingo ${pt}`,
    },
  };
}

export function resumedSundayTitle(week: number): Title {
  const { name } = sundayTitle('epiphany', week);
  return {
    id: `epiphany-${week}-resumed`,
    name: {
      la: `Dominica ${roman(week)} quæ superfuit post Epiphaniam`,
      en: `${name.en} (resumed)`,
      es: `${name.es} (trasladado)`,
      pt: `${name.pt} (transferido)`,
    },
  };
}

function titleInWeek(weekId: WeekId, weekName: Wording, weekday: Weekday): Title {
  return {
    id: `${weekId}-${WEEKDAY_IDS[weekday]}`,
    name: inEachLanguage((language) => `${WEEKDAYS[weekday][language]} ${weekName[language]}`),
  };
}

export function weekdayTitle(series: Series, week: number, weekday: Weekday): Title {
  const { la, en, es, pt } = SERIES[series];
  const weekName = {
    la: `hebdomadæ ${roman(week)} ${la}`,
    en: `in the ${ordinal(week)} Week ${en}`,
    es: `de la ${week}.ª semana ${es}`,
    pt: `da ${week}ª semana ${pt}`,
  };
  return titleInWeek(`${series}-${week}`, weekName, weekday);
}

export function namedWeekdayTitle(week: NamedWeek, weekday: Weekday): Title {
  return titleInWeek(week, NAMED_WEEKS[week], weekday);
}

export function emberTitle(week: EmberWeek, weekday: Weekday): Title {
  const day = WEEKDAYS[weekday];
  const { la, en, es, pt } = EMBER_WEEKS[week];
  return {
    id: `${week}-ember-${WEEKDAY_IDS[weekday]}`,
    name: {
      la: `${day.la} Quatuor Temporum ${la}`,
      en: `Ember ${day.en} ${en}`,
      es: `${day.es} de Témporas ${es}`,
      pt: `${day.pt} das Têmporas ${pt}`,
    },
  };
}

/** Christmas Day is the first day of its octave. The days within it share one Mass, and so one id. */
export function christmasOctaveTitle(day: number): Title {
  return {
    id: 'christmas-octave',
    name: {
      la: `Dies ${roman(day)} infra Octavam Nativitatis`,
      en: `${ordinal(day)} Day in the Octave of Christmas`,
      es: `Día ${roman(day)} de la Octava de Navidad`,
      pt: `${day}º dia da Oitava do Natal`,
    },
  };
}

import { distance } from 'fastest-levenshtein';
import kebabCase from 'lodash/kebabCase';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { CALENDARS, type CalendarId } from '../src/liturgy/calendar/calendars';
import { addDays, FIRST_YEAR, LAST_YEAR, partsOf, type CivilDate } from '../src/liturgy/dates';
import { LANGUAGES, type Language } from '../src/liturgy/languages';
import { canOpenMass, massesOn, ordoOf } from '../src/liturgy/ordo';
import { namedMasses } from '../src/liturgy/ordo/catalogue';
import { MASS_FORMS, OPTION_VALUES, type MassOptions, type MassOrdo } from '../src/liturgy/ordo/types';
import { oneOf, readOptions, UsageError } from './arguments';

export const USAGE = `Usage: npm run mass -- DATE... [options]
  --mass ID          any Mass, whether or not the day allows it (default: day)
  --form             ${MASS_FORMS.join('|')}
  --calendar         ${CALENDARS.join('|')}
  --language         ${LANGUAGES.join('|')}
  --json             one line for each date
Where the Mass leaves the choice:
${Object.entries(OPTION_VALUES)
  .map(([name, values]) => `  --${name.padEnd(17)}${values.join('|')}`)
  .join('\n')}

  npm run mass -- 2027-03-28 --form sung
  npm run mass -- 2027-10-12 --calendar br --language pt
  npm run mass -- 2027-12-29 --mass funeral --deceased woman`;

export interface MassRequest {
  ordos: MassOrdo[];
  /** What is printed otherwise than it was asked. */
  warnings: string[];
  language: Language;
  json: boolean;
}

const OPTIONS = {
  form: { type: 'string', default: 'low' },
  mass: { type: 'string', default: 'day' },
  calendar: { type: 'string', default: 'universal' },
  deceased: { type: 'string' },
  procession: { type: 'string' },
  sequence: { type: 'string' },
  preface: { type: 'string' },
  language: { type: 'string', default: 'en' },
  json: { type: 'boolean', default: false },
} as const;

function readDate(typed: string): CivilDate {
  if (!/^\d{4}-\d\d-\d\d$/.test(typed)) throw new UsageError(`Write "${typed}" as year-month-day, like 2027-03-28.`);
  const { year } = partsOf(typed);
  if (year < FIRST_YEAR || year > LAST_YEAR) {
    throw new UsageError(`${typed} is outside the calendar, which runs from ${FIRST_YEAR} to ${LAST_YEAR}.`);
  }
  // A day past the end of its month comes back as a day of the next.
  if (addDays(typed, 0) !== typed) throw new UsageError(`There is no such day as ${typed}.`);
  return typed;
}

const SUGGESTIONS = 5;

function readMassId(typed: string, date: CivilDate, calendar: CalendarId): string {
  const wanted = kebabCase(typed);
  if (canOpenMass(date, wanted, calendar)) return wanted;

  const ids = uniq([...massesOn(date, calendar), ...namedMasses(calendar)].map(({ id }) => id));
  const isPartOfEither = (id: string): boolean => id.includes(wanted) || wanted.includes(id);
  const nearest = sortBy(ids, [(id) => !isPartOfEither(id), (id) => distance(id, wanted)]).slice(0, SUGGESTIONS);
  throw new UsageError(`On ${date}, --mass cannot be "${typed}". The nearest ids are: ${nearest.join(', ')}.`);
}

/** The app ignores an answer that fits no choice of the Mass. Typed here, it is a mistake. */
function readAnswers(typed: Record<string, string | undefined>, { date, choice, options }: MassOrdo): MassOptions {
  const answers = Object.entries(typed).map(([name, answer = '']) => {
    const values = options.find((option) => option.name === name)?.values.map(({ value }) => value);
    if (!values) throw new UsageError(`On ${date}, the Mass "${choice.id}" leaves no choice of --${name}.`);
    return [name, oneOf(answer, values, `On ${date}, --${name}`)] as const;
  });
  return Object.fromEntries(answers);
}

/** Checks every argument, so that a bad one is refused before any Mass is printed. */
export function readRequest(args: readonly string[]): MassRequest {
  const { values, positionals } = readOptions(args, OPTIONS, USAGE);
  if (positionals.length === 0) throw new UsageError(USAGE);
  const { form: typedForm, calendar: typedCalendar, mass, language, json, ...typedAnswers } = values;
  const form = oneOf(typedForm, MASS_FORMS, '--form');
  const calendar = oneOf(typedCalendar, CALENDARS, '--calendar');

  const dates = positionals.map(readDate);
  const ordos = dates.map((date) => {
    const id = readMassId(mass, date, calendar);
    const answers = readAnswers(typedAnswers, ordoOf(date, id, form, { calendar }));
    return ordoOf(date, id, form, { calendar, ...answers });
  });
  const warnings = ordos
    .filter(({ date }, index) => date !== dates[index])
    .map(({ date, title }) => `${title.en} keeps to its own day, so it is printed as on ${date}.`);
  return { ordos, warnings, language: oneOf(language, LANGUAGES, '--language'), json };
}

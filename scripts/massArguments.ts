import { parseArgs } from 'node:util';

import { ContentError } from '../content/errors';
import { addDays, FIRST_YEAR, LAST_YEAR, partsOf, type CivilDate } from '../src/liturgy/dates';
import { LANGUAGES, type Language } from '../src/liturgy/languages';
import { massesOn, ordoOf } from '../src/liturgy/ordo';
import { MASS_FORMS, type MassOrdo } from '../src/liturgy/ordo/types';

export const USAGE = `Usage: npm run mass -- DATE... [--form low|sung] [--mass ID] [--language en|es|pt] [--json]
  npm run mass -- 2027-03-28 --form sung
  npm run mass -- 2027-12-25 --mass midnight --language pt`;

/** A fault in what was typed. It is printed without a stack. */
class UsageError extends ContentError {}

export interface MassRequest {
  ordos: MassOrdo[];
  language: Language;
  json: boolean;
}

const OPTIONS = {
  form: { type: 'string', default: 'low' },
  mass: { type: 'string', default: 'day' },
  language: { type: 'string', default: 'en' },
  json: { type: 'boolean', default: false },
} as const;

function readOptions(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new UsageError(`${(error as Error).message}\n${USAGE}`);
  }
}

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

function oneOf<Choice extends string>(typed: string, choices: readonly Choice[], option: string): Choice {
  const choice = choices.find((each) => each === typed.trim());
  if (!choice) throw new UsageError(`${option} cannot be "${typed}". Choose from: ${choices.join(', ')}.`);
  return choice;
}

/** Checks every argument, so that a bad one is refused before any Mass is printed. */
export function readRequest(args: readonly string[]): MassRequest {
  const { values, positionals } = readOptions(args.map((typed) => typed.trim().toLowerCase()));
  if (positionals.length === 0) throw new UsageError(USAGE);
  const form = oneOf(values.form, MASS_FORMS, '--form');
  const ordos = positionals.map(readDate).map((date) => {
    const offered = massesOn(date).map(({ id }) => id);
    return ordoOf(date, oneOf(values.mass, offered, `On ${date}, --mass`), form);
  });
  return { ordos, language: oneOf(values.language, LANGUAGES, '--language'), json: values.json };
}

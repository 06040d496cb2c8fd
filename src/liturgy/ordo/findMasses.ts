import difference from 'lodash/difference';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { CalendarId } from '../calendar/calendars';
import type { CelebrationId } from '../calendar/ids';
import { fold } from '../fold';
import { TEXT_LANGUAGES } from '../languages';
import { namedMasses, type NamedMass } from './catalogue';

const wordsOf = (text = ''): string[] => uniq(fold(text).split(' ').filter(Boolean));

/** People put these in or leave them out. */
const SMALL_WORDS = wordsOf('mass misa missa the of in on for and de del la el los las y do da dos das e');

/** What people type for a word of a name. */
const ALSO_TYPED: Partial<Record<string, string>> = {
  st: 'saint sanctus sancti sanctæ',
  sts: 'saints sanctorum sancti',
  '1st': 'first prima primero primeiro',
  '2nd': 'second secunda segundo',
  '3rd': 'third tertia tercero terceiro',
  '4th': 'fourth quarta cuarto quarto',
  '5th': 'fifth quinta quinto',
  '6th': 'sixth sexta sexto',
};

const ALSO_CALLED: Partial<Record<string, string>> = {
  nuptial: 'wedding marriage matrimony matrimonio nupcial',
  'advent-3': 'gaudete',
  'lent-4': 'lætare',
  'holy-thursday': 'maundy',
  'holy-saturday': 'easter vigilia paschalis pascual pascal',
  'last-sunday-after-pentecost': '24th 24º xxiv',
  'all-souls': 'finados',
} satisfies Partial<Record<CelebrationId | 'nuptial', string>>;

const indexOf = memoize((calendar: CalendarId) =>
  namedMasses(calendar).map((mass) => {
    const names = [mass.id, ...TEXT_LANGUAGES.map((language) => mass.title[language])].map(wordsOf);
    const others = [ALSO_CALLED[mass.id], ...names.flat().map((word) => ALSO_TYPED[word])];
    return { mass, names, words: [...names.flat(), ...wordsOf(others.join(' '))] };
  }),
);

/**
 * The Masses whose names, in any of the four languages, have a word that begins with each word typed. Whole words come
 * first, and then the names that have least besides.
 */
export function findMasses(typed: string, calendar: CalendarId): NamedMass[] {
  const telling = difference(wordsOf(typed), SMALL_WORDS);
  const starts = telling.length > 0 ? telling : wordsOf(typed);
  if (starts.length === 0) return [];
  const hasAll = (words: string[]): boolean => starts.every((start) => words.some((word) => word.startsWith(start)));
  return sortBy(
    indexOf(calendar).filter(({ words }) => hasAll(words)),
    ({ words }) => difference(starts, words).length,
    ({ names }) => Math.min(...names.filter(hasAll).map(({ length }) => length)),
  ).map(({ mass }) => mass);
}

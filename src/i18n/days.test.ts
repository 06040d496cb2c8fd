import range from 'lodash/range';

import { dayOf, layOutYear } from '../liturgy/calendar';
import { CALENDARS } from '../liturgy/calendar/calendars';
import { LANGUAGES } from '../liturgy/languages';
import { sentenceOf } from './days';
import en from './locales/en/days.json';
import es from './locales/es/days.json';
import pt from './locales/pt/days.json';

// Very early and very late Easters uncover the feasts that Lent usually hides.
const YEARS = [2008, 2011, ...range(2026, 2039)];
const days = CALENDARS.flatMap((calendar) => YEARS.flatMap((year) => layOutYear(year, calendar)));

it.each(LANGUAGES)('has a sentence in %s for every day of every calendar', (language) => {
  const without = days.filter((day) => !sentenceOf(day, language));
  expect(new Set(without.map(({ celebration }) => celebration.id))).toEqual(new Set());
});

it('has no sentence that no day shows', () => {
  const shown = new Set(days.map((day) => sentenceOf(day, 'en')));
  expect(Object.values(en).filter((sentence) => !shown.has(sentence))).toEqual([]);
});

it('keeps each to one sentence that fits two lines', () => {
  const sentences = [en, es, pt].flatMap(Object.values);
  expect(sentences.filter((sentence) => !/^[^.]{20,87}\.$/.test(sentence))).toEqual([]);
});

it.each([
  ['2027-07-06', 'last Sunday’s Mass'],
  ['2027-05-25', 'Salerno'],
  ['2027-01-07', 'Mass of the Epiphany'],
  ['2027-01-12', 'gave way to last Sunday’s feast'],
  ['2027-11-05', 'gave way to last Sunday’s feast'],
  ['2027-12-01', 'weekday of Advent'],
  ['2027-05-03', 'three days of litanies'],
  ['2027-11-06', 'Our Lady’s day'],
  ['2027-11-14', 'mustard seed'],
])('speaks on %s of "%s"', (date, words) => {
  expect(sentenceOf(dayOf(date), 'en')).toContain(words);
});

it('speaks of a national feast only in its own calendar', () => {
  expect(sentenceOf(dayOf('2027-10-12', 'br'), 'pt')).toContain('Padroeira do Brasil');
  expect(sentenceOf(dayOf('2027-10-12', 'mx'), 'pt')).toContain('Dia sem festa');
});

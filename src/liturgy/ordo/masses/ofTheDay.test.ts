import { ordoOf } from '..';
import { dayOf } from '../../calendar';
import { dayMasses } from './ofTheDay';

it.each([
  ['one Mass on a feast', '2027-08-16', ['day']],
  ['the three Masses of Christmas in their order', '2027-12-25', ['midnight', 'dawn', 'day']],
  ['the three Masses of All Souls, also when it is moved', '2031-11-03', ['day', 'second', 'third']],
  ['Palm Sunday without the procession', '2027-03-21', ['day', 'without-procession']],
  ['Candlemas without the procession', '2027-02-02', ['day', 'without-procession']],
  ['the shorter form of an Ember Saturday', '2027-02-20', ['day', 'shorter-form']],
])('offers %s', (_, date, ids) => {
  expect(dayMasses(dayOf(date)).map(({ choice }) => choice.id)).toEqual(ids);
});

it.each([
  ['2027-02-02', 'candles'],
  ['2027-02-10', 'ashes'],
  ['2027-03-21', 'palms'],
  ['2027-03-25', 'holy-thursday'],
  ['2027-03-26', 'good-friday'],
  ['2027-03-27', 'easter-vigil'],
])('gives %s the rite of %s, low or sung', (date, rite) => {
  expect([ordoOf(date, 'day', 'low').rite, ordoOf(date, 'day', 'sung').rite]).toEqual([rite, rite]);
});

it('has neither palms nor red vestments without the procession', () => {
  expect(ordoOf('2027-03-21', 'without-procession', 'low')).toMatchObject({ rite: undefined, firstColour: undefined });
});

it.each([
  ['2027-02-20', false],
  ['2027-05-22', true],
])('shortens %s to one lesson, and keeps its Tract and any Sequence', (date, sequence) => {
  expect(ordoOf(date, 'shorter-form', 'low')).toMatchObject({ lessons: 1, chants: 'tract', sequence });
});

it('calls the Mass of Holy Saturday the Easter Vigil', () => {
  expect(ordoOf('2027-03-27', 'day', 'sung').title.en).toBe('The Easter Vigil');
});

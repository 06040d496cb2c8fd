import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { daysOfYear } from '../../../src/liturgy/calendar';
import { FIRST_YEAR, LAST_YEAR } from '../../../src/liturgy/dates';
import { CANONICAL_HOURS } from '../../../src/liturgy/hours';
import { TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { outlineOfLittleOffice } from '../../../src/liturgy/office/littleOffice';
import { outlineOfSundayHour, SUNDAY_HOURS } from '../../../src/liturgy/office/sundayOffice';
import { withoutSoftHyphens } from '../../../src/liturgy/text';
import { read } from './breviary';

/** Two years in a row, then those with the earliest Easter and the latest. */
const YEARS_OF_LITTLE_OFFICE = [2027, 2028, 2008, 2038];
const isPenitential = ({ season }) => ['septuagesima', 'lent', 'passiontide'].includes(season);

function hoursOf(days, names, outlineOf) {
  const all = days.flatMap((day) => names.map((name) => ({ day, name })));
  const passagesOf = ({ day, name }) => outlineOf(day.date, name).map(({ passage }) => passage);
  return uniqBy(all, (hour) => `${isPenitential(hour.day)} ${passagesOf(hour)}`).map(async ({ day, name }) => ({
    day,
    name,
    title: `${day.date} ${name}`,
    ...(await read(outlineOf(day.date, name))),
  }));
}

let hours;
beforeAll(async () => {
  const sundays = range(FIRST_YEAR, LAST_YEAR + 1).flatMap((year) =>
    daysOfYear(year).filter((day) => day.weekday === 0),
  );
  hours = await Promise.all([
    ...hoursOf(sundays, SUNDAY_HOURS, outlineOfSundayHour),
    ...hoursOf(
      YEARS_OF_LITTLE_OFFICE.flatMap((year) => daysOfYear(year)),
      CANONICAL_HOURS,
      outlineOfLittleOffice,
    ),
  ]);
}, 240_000);

const hoursWhere = (isFaulty) => hours.filter(isFaulty).map(({ title }) => title);

function rowsWhere(isFaulty, among = hours) {
  const hasFault = (block) => TEXT_LANGUAGES.some((language) => isFaulty(withoutSoftHyphens(block[language] ?? '')));
  return among.flatMap(({ title, blocks }) => blocks.filter(hasFault).map(({ id }) => `${title}: ${id}`));
}

it('has every row in every language', () => {
  expect(rowsWhere((text) => !/\p{L}/u.test(text))).toEqual([]);
});

it('shows no markup of the source', () => {
  const marked = rowsWhere((text) => /[@$&_#=^~{}[\]()‡]|;;|^(Ant|[VRvr]|Benedictio)\. |^\*|\*$/m.test(text));
  // The calendar's own name for a resumed Sunday has parentheses.
  expect(marked.filter((row) => !row.endsWith('commemoration-name/name'))).toEqual([]);
});

it('says no alleluia from Septuagesima to Easter', () => {
  const penitential = hours.filter(({ day }) => isPenitential(day));
  expect(penitential).not.toEqual([]);
  expect(rowsWhere((text) => /al+el+[uú][iy]a/i.test(text), penitential)).toEqual([]);
});

it('never says "Dominus vobiscum", which is the priest’s', () => {
  expect(rowsWhere((text) => text.startsWith('Dóminus vobíscum'))).toEqual([]);
});

it('gives every block of an hour its own id', () => {
  expect(hoursWhere(({ blocks }) => uniqBy(blocks, 'id').length < blocks.length)).toEqual([]);
});

it('ends every psalm with the Gloria Patri', () => {
  const lacksDoxology = ({ blocks, inPart }) =>
    uniqBy(blocks, 'part')
      .filter(({ part }) => part.startsWith('psalm-'))
      .some(
        ({ part }) =>
          !inPart(part)
            .findLast(({ mark }) => !mark)
            .la.startsWith('Sicut erat'),
      );
  expect(hoursWhere(lacksDoxology)).toEqual([]);
});

it('ends every collect with its conclusion', () => {
  expect(hoursWhere(({ said }) => !said('collect').endsWith('saeculorum amen'))).toEqual([]);
});

it('ends every commemoration with one conclusion', () => {
  const isFaulty = ({ said }) => said('commemoration') && said('commemoration').split('saeculorum amen')[1] !== '';
  expect(hoursWhere(isFaulty)).toEqual([]);
});

it('takes no antiphon or versicle for a commemoration that the hour has already had', () => {
  const repeats = ({ blocks, inPart }) =>
    inPart('commemoration')
      .filter(({ mark }) => mark === 'antiphon' || mark === 'versicle')
      .some((made) => blocks.some((block) => block !== made && block.la === made.la));
  expect(hoursWhere(repeats)).toEqual([]);
});

it('marks one pause in every Latin verse of a psalm', () => {
  const isUnmarked = ({ id, la }) => id.includes('-verses/verse') && la.split('*').length !== 2;
  expect(hoursWhere(({ blocks }) => blocks.some(isUnmarked))).toEqual([]);
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

import { daysOfYear } from '../../src/liturgy/calendar';
import { FIRST_YEAR, LAST_YEAR } from '../../src/liturgy/dates';
import { massesOn, ordoOf } from '../../src/liturgy/ordo';

const listed = parse(readFileSync(join(__dirname, 'formularies.yaml'), 'utf8'));
const saidWhole = new Set();
const added = new Set();

const formulariesOf = (prayers) => (prayers ? [prayers.formulary, ...formulariesOf(prayers.joined)] : []);

beforeAll(() => {
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year += 1) {
    // A Sung Mass has no prayer that the Low Mass lacks.
    const masses = daysOfYear(year).flatMap(({ date }) => massesOn(date).map(({ id }) => ordoOf(date, id, 'low')));
    for (const { formulary, joined, commemorations } of masses) {
      saidWhole.add(formulary);
      for (const id of [joined, ...commemorations].flatMap(formulariesOf)) added.add(id);
    }
  }
});

it('lists exactly the formularies that some Mass of some year names', () => {
  expect(Object.keys(listed).sort()).toEqual([...new Set([...saidWhole, ...added])].sort());
});

it('never says the whole Mass of a formulary that is listed for its prayers only', () => {
  expect([...saidWhole].filter((id) => listed[id]?.prayersOnly)).toEqual([]);
});

import { settableClock } from '../../../dev/settableClock';
import { addDays } from '../../liturgy/dates';
import { MOST_DATED_PLACES, placeStore } from './places';

const PLACE = { blockId: 'gospel', offset: 0.5 };
const massOn = (day) => `latin-mass/${addDays('2027-01-01', day)}/day`;

async function afterOneMassTooMany() {
  const clock = settableClock('2026-01-01');
  const places = placeStore(clock.now);
  await places.save('marian/litany', PLACE, false);
  for (let day = 0; day <= MOST_DATED_PLACES; day += 1) {
    clock.set(addDays('2027-01-01', day));
    await places.save(massOn(day), PLACE, false);
  }
  return placeStore(clock.now);
}

it('forgets the place in the oldest Mass alone', async () => {
  const places = await afterOneMassTooMany();
  expect([await places.read(massOn(0)), await places.read(massOn(1))]).toMatchObject([undefined, PLACE]);
});

it('keeps the place in a text with no date, however old', async () => {
  const places = await afterOneMassTooMany();
  expect(await places.read('marian/litany')).toMatchObject(PLACE);
});

it.each([
  ['keeps the place at the end of a prayer within the hour', '2027-01-01T21:50', expect.objectContaining(PLACE)],
  ['opens at the top a prayer that was finished yesterday', '2027-01-02T21:00', undefined],
])('%s', async (_, later, place) => {
  const clock = settableClock('2027-01-01T21:00');
  const places = placeStore(clock.now);
  await places.save('hours/little-office/compline', PLACE, true);
  clock.set(later);
  expect(await places.read('hours/little-office/compline')).toEqual(place);
});

import { inViewOf } from './sitting';

const MASS = { kind: 'latin-mass', date: '2027-11-05', mass: 'day', calendar: 'universal', form: 'low' };
const REQUIEM = { ...MASS, mass: 'requiem' };

it('opens the Propers of the Mass that was chosen', () => {
  expect(inViewOf({ ...MASS, only: 'propers' }, REQUIEM)).toEqual({ ...REQUIEM, only: 'propers' });
});

it('opens the whole Mass unless its Propers are asked for', () => {
  expect(inViewOf(MASS, { ...REQUIEM, only: 'propers' })).toEqual(REQUIEM);
});

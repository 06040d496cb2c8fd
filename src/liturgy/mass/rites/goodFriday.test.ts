import { outlineOfMass } from '..';
import { ordoOf } from '../../ordo';
import { MASS_PARTS } from '../parts';

const outline = (form = 'sung') => outlineOfMass({ ...ordoOf('2027-03-26', 'day', form), note: undefined });

describe('Good Friday', () => {
  it('keeps no part of the Mass', () => {
    expect(outline().filter(({ part }) => MASS_PARTS.includes(part))).toEqual([]);
  });

  it('is the same service, low or sung', () => {
    expect(outline('low')).toEqual(outline('sung'));
  });

  it('goes from the Passion to the solemn prayers, the Cross and Communion', () => {
    const order = ['passion', 'solemn-prayers', 'adoration', 'people-communion'].map((name) => `good-friday-${name}`);
    const ids = outline().map(({ id }) => id);
    expect(ids.filter((id) => order.includes(id))).toEqual(order);
  });
});

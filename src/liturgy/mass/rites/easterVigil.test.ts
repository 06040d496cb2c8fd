import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';

import { outlineOfMass } from '..';
import { ordoOf } from '../../ordo';
import { MASS_FORMS } from '../../ordo/types';

describe.each(MASS_FORMS)('the Easter Vigil, %s', (form) => {
  const outline = outlineOfMass({ ...ordoOf('2027-03-27', 'day', form), note: undefined });
  const parts = uniq(outline.map(({ part }) => part));
  const ids = outline.map(({ id }) => id);
  const between = (first, last) => parts.slice(parts.indexOf(first) + 1, parts.indexOf(last));

  it('begins with the new fire', () => {
    expect(parts[0]).toBe('easter-vigil-fire');
  });

  it('blesses the water and renews the promises between the halves of the Litany', () => {
    expect(between('easter-vigil-litany-first-part', 'easter-vigil-litany-second-part')).toEqual([
      'easter-vigil-baptismal-water',
      'easter-vigil-font',
      'easter-vigil-promises',
    ]);
  });

  it('leaves out what this Mass omits', () => {
    const omitted = ['foot-of-altar', 'ascent', 'introit', 'creed', 'agnus-dei', 'peace', 'last-gospel'];
    expect(intersection(parts, omitted)).toEqual([]);
  });

  it('rings the bells as the Gloria begins', () => {
    expect(ids[ids.indexOf('gloria') - 1]).toBe('easter-vigil-bells');
  });

  it('sings the Alleluia before the Tract', () => {
    expect(between('epistle', 'munda-cor')).toEqual(['alleluia', 'tract']);
  });

  it('keeps the greeting at the Offertory', () => {
    expect(ids[ids.indexOf('offertory') - 1]).toBe('offertory-greeting');
  });

  it('sings Lauds in place of the Communion antiphon', () => {
    expect(between('ablutions', 'postcommunion')).toEqual(['easter-vigil-lauds', 'easter-vigil-benedictus']);
  });

  it('ends with the blessing', () => {
    expect(parts.slice(-2)).toEqual(['blessing', 'recession']);
  });

  it('asks for no Proper from a formulary', () => {
    expect(outline.filter(({ passage }) => passage?.startsWith('proper/'))).toEqual([]);
  });

  it('gives each step an id of its own', () => {
    expect(ids).toEqual(uniq(ids));
  });
});

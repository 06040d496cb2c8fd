import { ordoOf } from '../ordo';
import { properKey } from './propersKeys';

// prettier-ignore
it.each([
  ['the day’s own Introit as it is printed', '2027-03-19', 'day', 'proper/joseph/introit'],
  ['a Paschal saint’s Introit no alleluia in summer', '2027-07-09', 'mark', 'proper/mark/introit/lenten'],
  ['his Communion its alleluia in summer', '2027-07-09', 'mark', 'proper/mark/communion'],
  ['Corpus Christi its alleluias on Sunday', '2027-05-30', 'corpus-christi', 'proper/corpus-christi/introit'],
  ['Corpus Christi none in Lent', '2027-03-04', 'corpus-christi', 'proper/corpus-christi/introit-repeated/lenten'],
  ['a Mass with no Tract none in Lent', '2027-03-04', 'transfiguration', 'proper/transfiguration/offertory/lenten'],
  ['a votive Mass its Paschal form', '2027-04-20', 'votive-apostles', 'proper/votive-apostles/introit/paschal'],
])('gives %s', (_, date, id, key) => {
  const [, formulary, piece] = key.split('/');
  expect(properKey(ordoOf(date, id, 'low'), formulary, piece)).toBe(key);
});

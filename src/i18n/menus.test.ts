import mapValues from 'lodash/mapValues';

import { MENUS } from './menus';

const blanksOf = (menus) =>
  typeof menus === 'string' ? (menus.match(/{{\w+}}/g) ?? []).sort() : mapValues(menus, blanksOf);

it.each(['es', 'pt'])('has in %s every English menu, with the same blanks to fill', (language) => {
  expect(blanksOf(MENUS[language])).toEqual(blanksOf(MENUS.en));
});

import { read, said } from '../propers/read';

it.each([
  ['good-friday/passion', 'pt', 'sogro de caifas, que era o pontifice'],
  ['good-friday/passion', 'pt', 'em hebreu golgota'],
  ['good-friday/for-those-in-need', 'pt', 'o regresso'],
  ['easter-vigil/fourth-lesson', 'pt', 'deus e fiel'],
  ['easter-vigil/baptismal-water', 'pt', 'nova infancia da verdadeira inocencia'],
  ['easter-vigil/benedictus', 'es', 'muy de manana'],
  ['ashes/blessing', 'es', 'somos ceniza'],
])('follows the Latin of %s in %s: "%s"', async (key, language, words) => {
  expect(said(await read([{ id: key, part: key, passage: `rite/${key}` }]), language)).toContain(words);
});

import { load } from 'cheerio';

import { pagesOf } from './pages';

const row = (words) => ({ id: 'row', style: 'priest', la: 'Amen', en: 'Amen', es: 'Amén', pt: 'Amém', ...words });
const passage = (key, words) => ({ key, rows: [row(words)] });

function textsAt(selector, file, book) {
  const $ = load(pagesOf(book, 'pt').get(file));
  return [...$(selector)].map((element) => $(element).text());
}

it('sets the Latin beside the chosen language alone', () => {
  expect(textsAt('td', 'mass.html', [passage('mass/amen', { mark: 'response' })])).toEqual(['℟. Amen', '℟. Amém']);
});

it('shows each passage under its key, in the order of the book', () => {
  const keys = ['proper/agnes/introit', 'proper/agnes/collect'];
  expect(
    textsAt(
      '.key',
      'proper-agnes.html',
      keys.map((key) => passage(key)),
    ),
  ).toEqual(keys);
});

it('shows a seasonal form only where it differs', () => {
  const book = [
    passage('proper/agnes/introit'),
    passage('proper/agnes/introit/lenten'),
    passage('proper/agnes/introit/paschal', { la: 'Amen, allelúia' }),
  ];
  expect(textsAt('.key', 'proper-agnes.html', book)).toEqual(['proper/agnes/introit', 'proper/agnes/introit/paschal']);
});

it('leaves out a row of another language’s edition', () => {
  const book = [{ key: 'ordinary-form/peace', rows: [{ id: 'paz', style: 'priest', only: 'es', es: 'Paz' }, row()] }];
  expect(textsAt('td', 'ordinary-form.html', book)).toEqual(['Amen', 'Amém']);
});

it('names a posture in the chosen language', () => {
  const book = [{ key: 'mass/canon', rows: [{ id: 'posture', style: 'posture', posture: 'kneel' }] }];
  expect(textsAt('td', 'mass.html', book)).toEqual([expect.stringMatching(/joelh/)]);
});

it('prints markup in a text as text', () => {
  const words = '<i>a</i> &amp; "b"';
  expect(textsAt('td[lang=pt]', 'mass.html', [passage('mass/amen', { pt: words })])).toEqual([words]);
});

it('lists the Ordinary first in the index, and a feast by its name', () => {
  const book = [passage('proper/agnes/introit'), passage('mass/amen')];
  expect(textsAt('h2 a, li a', 'index.html', book)).toEqual(['Ordo Missæ', expect.stringContaining('Inês')]);
});

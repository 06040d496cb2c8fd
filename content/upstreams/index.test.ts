import mapValues from 'lodash/mapValues';

import { scratchFolder } from '../../test/scratchFolder';
import { createCorrections } from '../correct';
import pins from '../pins.json';
import { openUpstreams } from '.';

function readerOf(files) {
  const folder = scratchFolder(files);
  return openUpstreams(
    mapValues(pins, (_, name) => `${folder}/${name}`),
    createCorrections([]),
  );
}

it('reads an Ember prayer in the wanted language, with its marks', () => {
  const read = readerOf({
    'ember/content/practices/hail-mary/manifest.json': JSON.stringify({ texts: [{ 'pt-BR': 'V. Um.\n\nR. Dois.' }] }),
  });
  expect(read('em:practices/hail-mary/manifest.json:texts[0]', 'pt')).toEqual([
    { text: 'Um.', mark: 'versicle' },
    { text: 'Dois.', mark: 'response' },
  ]);
});

it('reads an Ember litany with each response under its versicle', () => {
  const verses = [{ v: { 'pt-BR': 'Um,' }, r: { 'pt-BR': 'Dois.' } }];
  const read = readerOf({ 'ember/content/practices/litany-loreto/flow.json': JSON.stringify({ litany: { verses } }) });
  expect(read('em:practices/litany-loreto/flow.json:litany.verses', 'pt')).toEqual([
    { text: 'Um,' },
    { text: 'Dois.' },
  ]);
});

it('reads an Ember chapter without its heading', () => {
  const read = readerOf({
    'ember/content/books/montfort-true-devotion/en-US/consecration.md': '# Title\r\n\r\nThe *first* line.\r\n',
  });
  expect(read('em:books/montfort-true-devotion:consecration.md', 'en')).toEqual([{ text: 'The first line.' }]);
});

it('reads a Prosary prayer without its bold type', () => {
  const read = readerOf({ 'prosary/Shared/content/rosary/content/es.json': JSON.stringify({ p: '**Uno.**' }) });
  expect(read('pr:rosary:p', 'es')).toEqual([{ text: 'Uno.' }]);
});

it('reads a section of a Missale Meum Mass without its markup', () => {
  const read = readerOf({
    'missale-meum/backend/resources/divinum-officium-local/web/www/missa/Latin/Votive/Angels.txt':
      '[Oratio]\nAlibi.\n\n[Tractus]\n! Ps 1:1\nUnus,~\nduo.\nV. Tres.',
  });
  expect(read('mm:Angels:Tractus', 'la')).toEqual([{ text: 'Unus, duo.' }, { text: 'Tres.' }]);
});

it('reads the Latin of a Tesouro text, a verse to a line, without its citations or its Portuguese', () => {
  const text = (...paragraphs) => `<div class="side-by-side">\n\n${paragraphs.join('\n\n')}\n\n</div>\n`;
  const read = readerOf({
    'tesouro/apps/astro/src/content/docs/ritual/requiem.mdx':
      text('Alibi.', 'Alhures.') + text('Unus. ℣. <em>Ps. 1, 2</em> Duo.', 'Um. ℣. Dois.', 'Tres.', 'Três.'),
  });
  expect(read('tf:ritual/requiem:2', 'la').map((line) => line.text)).toEqual(['Unus.', 'Duo.', 'Tres.']);
});

it('reads a prayer of Ad Orientem by its path', () => {
  const read = readerOf({
    'ad-orientem/data/presentation/reader-requiem-absolution.v1.json': JSON.stringify({ p: [{ latin: 'Unus.' }] }),
  });
  expect(read('ao:requiem-absolution:p[0].latin', 'la')).toEqual([{ text: 'Unus.' }]);
});

it('reads the lines of a web page without its rubrics', () => {
  const html = '<div id=a><p><span class=red>He says:</span><br>One\r\n two.<br>Three.</p></div><p>Elsewhere.</p>';
  const read = readerOf({ 'missale-romanum/misal_v2/devocionario.html': html });
  expect(read('mr:devocionario.html:#a', 'en')).toEqual([{ text: 'One two.' }, { text: 'Three.' }]);
});

it('does not take a page’s scripts and styles for words', () => {
  const read = readerOf({
    'missale-romanum/misal_v2/devocionario.html': '<p>One.<script>show()</script><style>p {}</style></p>',
  });
  expect(read('mr:devocionario.html:p', 'en')).toEqual([{ text: 'One.' }]);
});

it('names the address and language of a text that is not there', () => {
  expect(() => readerOf({})('pr:rosary:p', 'pt')).toThrow('There is no pr:rosary:p (pt)');
});

it('refuses an address of no upstream', () => {
  expect(() => readerOf({})('xx:file', 'la')).toThrow(/must begin with one of/);
});

it('reads a verse of a Bible without its notes', () => {
  const chapter = {
    versiculos: [
      { n: 1, texto: 'Um.' },
      { n: 2, texto: 'Dois<sup>(1)</sup>,<br>três.' },
    ],
  };
  const read = readerOf({ 'biblia-traduzida/edicoes/figueiredo/romanos/13.json': JSON.stringify(chapter) });
  expect(read('bible:Rom 13:2', 'pt')).toEqual([{ text: 'Dois, três.' }]);
});

it('reads a run of verses as one line', () => {
  const chapter = { versiculos: ['Um,', 'dois,', 'três.'].map((texto, index) => ({ n: index + 1, texto })) };
  const read = readerOf({ 'biblia-traduzida/edicoes/figueiredo/romanos/13.json': JSON.stringify(chapter) });
  expect(read('bible:Rom 13:2-3', 'pt')).toEqual([{ text: 'dois, três.' }]);
});

it('finds a verse of the Spanish Gospels by the list of their numbers', () => {
  const read = readerOf({
    'euangelia/public/data/mark/verses.json': '[[1, 1], [2, 1]]',
    'euangelia/public/data/mark/torres-amat.json': '["Uno.", "Dos."]',
  });
  expect(read('gospel:Marc 2:1', 'es')).toEqual([{ text: 'Dos.' }]);
});

it('does not see a file that its pin leaves out', () => {
  const read = readerOf({ 'missale-romanum/misal_v2/unpinned.html': '<p>One.</p>' });
  expect(() => read('mr:unpinned.html:p', 'en')).toThrow('There is no');
});

it('gives nothing for an upstream that could not be had', () => {
  expect(openUpstreams({}, createCorrections([]))('pr:rosary:p', 'es')).toBeUndefined();
});

import { scratchFolder } from '../../test/scratchFolder';
import { createCorrections } from '../correct';
import { openUpstreams } from '.';

const readerOf = (files) => openUpstreams(scratchFolder(files), createCorrections([])).read;

it('reads an Ember prayer in the wanted language, with its marks', () => {
  const read = readerOf({ 'ember/content/a.json': JSON.stringify({ texts: [{ 'pt-BR': 'V. Um.\n\nR. Dois.' }] }) });
  expect(read('em:a.json:texts[0]', 'pt')).toEqual([
    { text: 'Um.', mark: 'versicle' },
    { text: 'Dois.', mark: 'response' },
  ]);
});

it('reads an Ember chapter without its heading', () => {
  const read = readerOf({ 'ember/content/books/b/en-US/one.md': '# Title\r\n\r\nThe *first* line.\r\n' });
  expect(read('em:books/b:one.md', 'en')).toEqual([{ text: 'The first line.' }]);
});

it('reads a Prosary prayer without its bold type', () => {
  const read = readerOf({ 'prosary/Shared/content/r/content/es.json': JSON.stringify({ p: '**Uno.**' }) });
  expect(read('pr:r:p', 'es')).toEqual([{ text: 'Uno.' }]);
});

it('reads the lines of a web page without its rubrics', () => {
  const html = '<div id=a><p><span class=red>He says:</span><br>One\r\n two.<br>Three.</p></div><p>Elsewhere.</p>';
  const read = readerOf({ 'missale-romanum/misal_v2/p.html': html });
  expect(read('mr:p.html:#a', 'en')).toEqual([{ text: 'One two.' }, { text: 'Three.' }]);
});

it('does not take a page’s scripts and styles for words', () => {
  const read = readerOf({ 'missale-romanum/misal_v2/p.html': '<p>One.<script>show()</script><style>p {}</style></p>' });
  expect(read('mr:p.html:p', 'en')).toEqual([{ text: 'One.' }]);
});

it('names the address and language of a text that is not there', () => {
  expect(() => readerOf({})('pr:r:p', 'pt')).toThrow('There is no pr:r:p (pt)');
});

it('refuses an address of no upstream', () => {
  expect(() => readerOf({})('xx:file', 'la')).toThrow(/must begin with one of/);
});

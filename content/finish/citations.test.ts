import { readCitation } from './citations';

const latinOf = (text) => readCitation(text)?.la;

it('names the book in each language', () => {
  expect(readCitation('Joann. 1, 1-14')).toEqual({
    la: 'Ioann 1:1-14',
    en: 'John 1:1-14',
    es: 'Juan 1:1-14',
    pt: 'João 1:1-14',
  });
});

it("gives a book of Kings both its Vulgate number and today's", () => {
  expect(readCitation('3 Reg 19:3-8').en).toBe('3 Kings (1 Kings) 19:3-8');
});

it.each([
  ['names a chapter once', 'Ps 138:18; 138:5-6.', 'Ps 138:18, 5-6'],
  ['runs neighbouring verses together', 'Ps 80:2; 80:3; 80:4-5', 'Ps 80:2-5'],
  ['reads a comma after the chapter', 'Marc 14:32-72; 15, 1-46', 'Marc 14:32-72; 15:1-46'],
  ['reads a stop after the chapter', 'Matt, 28. 1-7', 'Matth 28:1-7'],
  ['reads "et" as a comma', 'Phil 2:10, 8 et 11', 'Philipp 2:10, 8, 11'],
  ['reads verses parted by a space alone', 'Luc 1:28 1:42', 'Luc 1:28, 42'],
  ['keeps bare verses with the chapter before', 'Deut 26:1-3; 7-11.', 'Deut 26:1-3, 7-11'],
  ['reads whole chapters', '1 Joann. 2; 3; 4.', '1 Ioann 2; 3; 4'],
  ['reads a range that crosses chapters', 'Gen 1:1 – 2:2', 'Gen 1:1-2:2'],
  ['reads half verses', 'Apoc 11:19a; 12:1-6a', 'Apoc 11:19a; 12:1-6a'],
  ['reads a numbered book with a stop', '2. Cor. 6:1', '2 Cor 6:1'],
  ['reads two books', 'Malach 3:1; 1 Par 29:12', 'Malach 3:1; 1 Par 29:12'],
  ['reads a book in any case', 'luke 2:21', 'Luc 2:21'],
])('%s', (_, written, clean) => {
  expect(latinOf(written)).toBe(clean);
  expect(latinOf(clean)).toBe(clean);
});

it.each(['Antiphona 2', 'Ps', '', 'Ps 4:x', 'Ps 4:2; Nowhere 1:1'])('cannot read "%s"', (written) => {
  expect(readCitation(written)).toBeUndefined();
});

import { scratchFolder } from '../../test/scratchFolder';
import { composePassages } from './composePassages';

const SONG = {
  la: [{ text: 'Unus (hic surgit) duo. Tres.' }, { text: 'Quattuor.', mark: 'response' }],
  en: [{ text: 'One two. Three.' }, { text: 'Four.' }],
  es: [{ text: 'Uno dos. Tres.' }, { text: 'Cuatro.' }],
  pt: [{ text: 'Um dois. Três.' }, { text: 'Quatro.' }],
};

const PSALM = {
  rows: [
    { id: 'unus', la: 'Unus.' },
    { id: 'duo', la: 'Duo.' },
  ],
};

const readSong = (_, language) => SONG[language];
const composeFile = (yaml, read = readSong) => composePassages(scratchFolder({ 'song.yaml': yaml }), () => PSALM, read);
const composeEntry = (fields, read) => composeFile(`song: [{ id: verse, from: 'up:song', ${fields} }]`, read)[0].rows;

/** Does as an editor would: writes the checksum that the build asks for. */
function checksumFor(fields) {
  try {
    composeEntry(fields);
  } catch (error) {
    return /checksum: \w+/.exec(error.message)?.[0] ?? 'checksum: none';
  }
}
const compose = (fields) => composeEntry(`${checksumFor(fields)}, ${fields}`);
const latinOf = (fields) => compose(`only: la, ${fields}`).map(({ la }) => la);

it('pairs each Latin line with its translations', () => {
  expect(compose('')[1]).toMatchObject({ id: 'verse-2', la: 'Quattuor.', en: 'Four.', es: 'Cuatro.', pt: 'Quatro.' });
});

it('gives a response to the people', () => {
  expect(compose('').map(({ style }) => style)).toEqual(['priest', 'people']);
});

it('takes our own words for one language', () => {
  expect(compose('lines: 2, pt: São quatro.')).toMatchObject([{ en: 'Four.', pt: 'São quatro.' }]);
});

it.each([
  ['lines: 2', ['Quattuor.']],
  ['starts: Tres', ['Tres.', 'Quattuor.']],
  ['before: Tres, dropAsides: true', ['Unus duo.']],
  ['starts: duo, splitAt: [Tres]', ['duo.', 'Tres.', 'Quattuor.']],
  ['starts: Tres, join: true', ['Tres. Quattuor.']],
  ['starts: Tres, join: true, style: hymn', ['Tres.\nQuattuor.']],
])('selects by %s', (fields, rows) => {
  expect(latinOf(fields)).toEqual(rows);
});

it('includes another passage under ids of its own', () => {
  const [, outer] = composeFile('inner: [{ id: all, posture: kneel }]\nouter: [{ id: first, use: inner }]');
  expect(outer.rows).toEqual([{ id: 'first-all', style: 'posture', posture: 'kneel' }]);
});

describe('rewording a passage that it uses', () => {
  const DAY = 'day: [{ id: word, la: Dies, en: Day, es: Día, pt: Dia }]';
  const reworded = (changes) => composeFile(`${DAY}\nnight: [{ id: dark, use: day, reword: { ${changes} } }]`)[1].rows;

  it('changes the Latin with its three translations', () => {
    expect(reworded('la: { Dies: Nox }, en: { Day: Night }, es: { Día: Noche }, pt: { Dia: Noite }')).toMatchObject([
      { la: 'Nox', en: 'Night', es: 'Noche', pt: 'Noite' },
    ]);
  });

  it('changes one translation alone', () => {
    expect(reworded('en: { Day: Daytime }')).toMatchObject([{ la: 'Dies', en: 'Daytime' }]);
  });

  it.each([
    ['left out', 'la: { Dies: Nox }, en: { Day: Night }, es: { Día: Noche }'],
    ['left empty', 'la: { Dies: Nox }, en: {}, es: { Día: Noche }, pt: { Dia: Noite }'],
  ])('refuses to change the Latin when a translation is %s', (_, changes) => {
    expect(() => reworded(changes)).toThrow(/song\.yaml.*"dark" rewords the Latin/s);
  });
});

it('names the rows of a text after the entry', () => {
  const [{ rows }] = composeFile('song: [{ id: verse, text: psalm }]');
  expect(rows.map(({ id }) => id)).toEqual(['verse', 'verse:duo']);
});

it('takes one row of a text', () => {
  expect(composeFile('song: [{ id: verse, text: psalm, row: duo }]')[0].rows).toMatchObject([
    { id: 'verse', la: 'Duo.' },
  ]);
});

it('stops on a wrong line number in one language', () => {
  expect(() => composeEntry(`${checksumFor('lines: 2')}, lines: 2, es: { lines: 1 }`)).toThrow(
    /song: verse: .*checksum/,
  );
});

it('keeps our own words when the upstream could not be had', () => {
  expect(composeEntry('lines: 2, pt: São quatro.', () => undefined)).toEqual([
    { id: 'verse', style: 'priest', pt: 'São quatro.' },
  ]);
});

it.each([
  ['to pair unequal numbers of lines', 'pt: { lines: 1 }', /song: verse: .*la 2, en 2, es 2, pt 1/],
  ['a line that is not there', 'lines: 3', /up:song \(la\): lines 3 are not among its 2/],
  ['words that are not there', 'starts: Quinque', /does not contain "Quinque"/],
  ['a passage that uses itself', 'use: song', /"song" uses itself/],
])('refuses %s', (_, fields, complaint) => {
  expect(() => compose(fields)).toThrow(complaint);
});

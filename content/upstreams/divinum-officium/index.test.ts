import { inventedMissal } from '../../../test/inventedMissal';

const COLLECT = 'do:missa/Day:Oratio';
const latinOf = (day, others) => inventedMissal({ 'missa/Latin/Day': day, ...others }).section(COLLECT, 'la');

describe('a section', () => {
  it('is the last of its name whose condition holds', () => {
    expect(latinOf('[Oratio]\nunum\n[Oratio] (rubrica 196)\nduo\n[Oratio] (rubrica 1570)\ntria')).toBe('duo');
  });

  it('counts as absent when it is empty', () => {
    expect(latinOf('[Oratio]\n\n[Secreta]\nunum')).toBeUndefined();
  });

  it('is inherited from the file named before the first header', () => {
    expect(latinOf('@Other\n[Secreta]\nunum', { 'missa/Latin/Other': '[Oratio]\nduo' })).toBe('duo');
  });

  it('is looked for with the Office when the missal has no such file', () => {
    expect(latinOf('[Oratio]\n@Commune/C1', { 'horas/Latin/Commune/C1': '[Oratio]\nunum' })).toBe('unum');
  });
});

describe('a reference', () => {
  it.each([
    ['takes a whole section of the same file', '@:Verses', 'unum\nduo\ntria'],
    ['keeps the lines that it numbers', '@:Verses:2-3', 'duo\ntria'],
    ['drops the lines that it numbers after "!"', '@:Verses:!2', 'unum\ntria'],
    ['substitutes, with "$" matching at the end of the last line', '@:Verses:s/a$/bus/', 'unum\nduo\ntribus'],
  ])('%s', (_, reference, text) => {
    expect(latinOf(`[Oratio]\n${reference}\n[Verses]\nunum\nduo\ntria`)).toBe(text);
  });

  it('names its file and section when it leads nowhere', () => {
    expect(() => latinOf('[Oratio]\n@Lost:Secreta')).toThrow(
      'do:missa/Day:Oratio (la) refers to do:missa/Lost:Secreta, which is missing',
    );
  });

  it('is refused when it leads back to itself', () => {
    expect(() => latinOf('[Oratio]\n@:Secreta\n[Secreta]\n@:Oratio')).toThrow('refers back to itself');
  });

  it('is followed in the wanted language, though only the Latin file has it', () => {
    const missal = inventedMissal({
      'missa/Latin/Day': '[Oratio]\n@Other',
      'missa/Latin/Other': '[Oratio]\nunum',
      'missa/English/Other': '[Oratio]\none',
    });
    expect(missal.section(COLLECT, 'en')).toBe('one');
  });

  it('counts as a borrowing only when it is the whole section, unedited', () => {
    const missal = inventedMissal({ 'missa/Latin/Day': '[Oratio]\n@Other\n[Secreta]\n@Other::1' });
    expect(missal.borrowedFrom(COLLECT)).toBe('do:missa/Other:Oratio');
    expect(missal.borrowedFrom('do:missa/Day:Secreta')).toBeUndefined();
  });
});

describe('a correction', () => {
  const files = { 'missa/Latin/Day': '[Oratio]\nunun\n[Secreta]\n@:Oratio\n[Communio]\nduo' };
  const misprint = { in: COLLECT, language: 'la', find: 'unun', replace: 'unum' };

  it('reaches every section that borrows the passage', () => {
    expect(inventedMissal(files, [misprint]).section('do:missa/Day:Secreta', 'la')).toBe('unum');
  });

  it('still finds a gap where the Latin has been corrected', () => {
    const gap = { in: COLLECT, language: 'pt', modelTranslation: 'um' };
    expect(inventedMissal(files, [misprint, gap]).section(COLLECT, 'pt')).toBe('um');
  });

  it('may refer to another passage', () => {
    expect(inventedMissal(files, [{ ...misprint, replace: '@:Communio' }]).section(COLLECT, 'la')).toBe('duo');
  });
});

it('writes out a stock prayer, whatever its case and final stop', () => {
  const missal = inventedMissal({
    'missa/Latin/Day': '[Oratio]\nunum\n$per dominum.',
    'missa/Latin/Ordo/Prayers': '[Per Dominum]\nr. duo',
  });
  expect(missal.lines(COLLECT, 'la').map(({ text }) => text)).toEqual(['unum', 'duo']);
});

import { createCorrections } from '../../correct';
import { divinumOfficium } from '.';

function latinOf(day, others = {}, corrections = []) {
  const files = { 'missa/Latin/Day': day, ...others };
  const read = divinumOfficium(
    (path) => files[path.replace(/^web\/www\/|\.txt$/g, '')],
    createCorrections(corrections),
  );
  return read('do:missa/Day:Oratio', 'la')
    .map(({ text }) => text)
    .join('\n');
}

describe('a section', () => {
  it('is the last of its name whose condition holds', () => {
    expect(latinOf('[Oratio]\nunum\n[Oratio] (rubrica 196)\nduo\n[Oratio] (rubrica 1570)\ntria')).toBe('duo');
  });

  it('counts as absent when it is empty', () => {
    expect(() => latinOf('[Oratio]\n\n[Secreta]\nunum')).toThrow('There is no do:missa/Day:Oratio');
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
    expect(() => latinOf('[Oratio]\n@Lost:Secreta')).toThrow('There is no do:missa/Lost:Secreta');
  });

  it('is refused when it leads back to itself', () => {
    expect(() => latinOf('[Oratio]\n@:Secreta\n[Secreta]\n@:Oratio')).toThrow('refers back to itself');
  });
});

it('corrects a passage in every section that borrows it', () => {
  const misprint = { in: 'do:missa/Day:Secreta', language: 'la', find: 'unun', replace: 'unum' };
  expect(latinOf('[Oratio]\n@:Secreta\n[Secreta]\nunun', {}, [misprint])).toBe('unum');
});

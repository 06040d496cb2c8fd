import { stringify } from 'yaml';

import { scratchFolder } from '../../test/scratchFolder';
import { checksumOf } from '../checksum';
import { openTexts } from '.';

const UPSTREAM = {
  'la up:count': 'Unus, duo.',
  'la up:opening': 'Fratres:',
  'en bible:Rom 1:1': 'And one, two; three.',
  'pt bible:Rom 1:1': 'Um, dois:',
};
const readFrom = (upstream) => (address, language) => [{ text: upstream[`${language} ${address}`] }];
const open = (texts, read = readFrom(UPSTREAM)) => openTexts(scratchFolder({ 'texts.yaml': stringify(texts) }), read);

const OURS = { en: 'One, two.', es: 'Uno, dos.', pt: 'Um, dois.' };
const count = (row, more) => ({ from: 'up:count', checksum: checksumOf(['Unus, duo.']), rows: { unus: row }, ...more });

describe('a text', () => {
  it('sets the upstream Latin beside our translations', () => {
    expect(open({ count: count(OURS) })('count').rows).toEqual([{ id: 'unus', la: 'Unus, duo.', ...OURS }]);
  });

  it('keeps our translations when no upstream could be had', () => {
    expect(open({ count: count(OURS) }, () => undefined)('count').rows).toEqual([{ id: 'unus', ...OURS }]);
  });

  it('stops the build, by name, when its Latin has changed upstream', () => {
    expect(() => open({ count: count(OURS) }, readFrom({ 'la up:count': 'Unus, tres.' }))).toThrow(
      /texts\.yaml: count: .*checksum/,
    );
  });

  it('may not repeat the Latin of another', () => {
    expect(() => open({ count: count(OURS), twin: count({ ...OURS }) })).toThrow('the same Latin as "count"');
  });

  it.each([
    ['a missing translation', { pt: undefined }, 'no translation in "pt"'],
    ['a doubled mark', { es: '¡¡Uno!' }, 'misprint'],
    ['a control character', { en: 'One\u0092s.' }, 'misprint'],
    ['"You" for God', { en: 'We praise You.' }, 'God is Thou'],
    ['"Vos" for God in Spanish', { es: 'Gloria a Vos.' }, 'God is Tú'],
    ['"Ti" for God in Portuguese', { pt: 'Glória a Ti.' }, 'God is Vós'],
  ])('is refused with %s', (_, fault, complaint) => {
    expect(() => open({ count: count({ ...OURS, ...fault }) })).toThrow(complaint);
  });
});

describe('a prayer', () => {
  const prayer = (en) => open({ count: count({ ...OURS, en }, { conclusion: 'per-dominum' }) })('count');

  it('is refused with the other pronoun in small letters too', () => {
    expect(() => prayer('Hear your people.')).toThrow('God is Thou');
  });

  it('may quote words spoken to several persons', () => {
    expect(prayer('Who didst say: “Peace to you.”').rows).toHaveLength(1);
  });
});

describe('a reading', () => {
  const verse = { verse: 'Rom 1:1', es: 'Uno, dos.' };
  const fratres = {
    from: 'up:opening',
    checksum: checksumOf(['Fratres']),
    rows: { fratres: { en: 'Brethren:', es: 'Hermanos:', pt: 'Irmãos:' } },
  };
  const rowOf = (row, more) => open({ fratres, count: count(row, { citation: 'Rom 1:1', ...more }) })('count').rows[0];

  it('takes its verse from the Bible, and ends it with a full stop', () => {
    expect(rowOf(verse).pt).toBe('Um, dois.');
  });

  it('trims the verse where the Missal cuts it', () => {
    expect(rowOf({ ...verse, en: { starts: 'one', before: 'three' } }).en).toBe('One, two.');
  });

  it('opens with the Missal’s formula', () => {
    expect(rowOf(verse, { opening: 'fratres' })).toMatchObject({ la: 'Fratres: Unus, duo.', pt: 'Irmãos: Um, dois.' });
  });

  it('needs our own Spanish outside the Gospels', () => {
    expect(() => rowOf({ verse: 'Rom 1:1' })).toThrow('no translation in "es"');
  });
});

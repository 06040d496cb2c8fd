import { isSpoken } from '../../../src/liturgy/text';
import { readMass, wordsOf } from '../latin-mass/missal';

let service;
beforeAll(async () => {
  service = await readMass('2027-03-26');
});

const inPart = (name) => service.inPart(`good-friday-${name}`);
const solemnPrayers = () => service.blocks.filter(({ part }) => part.startsWith('good-friday-for-'));
const found = (text, phrases) => text.match(new RegExp(phrases.join('|'), 'g'));

describe('Good Friday', () => {
  it('runs in the order of 1962', () => {
    const order = [
      'peccati veteris',
      'in tribulatione sua',
      'a quo et iudas',
      'mensis iste',
      'torrentem cedron',
      'pro ecclesia sancta dei',
      'quid ultra debui',
      'deus misereatur nostri',
      'lauream certaminis',
      'per lignum servi',
      'pater noster',
      'confiteor deo',
      'ecce agnus dei',
      'super populum tuum',
      'nos reparasti',
      'reminiscere miserationum',
    ];
    expect(found(service.latin, order)).toEqual(order);
  });

  it('has the nine solemn prayers in order', () => {
    const order = [
      'pro ecclesia',
      'papa nostro',
      'omnibus episcopis',
      'res publicas',
      'pro catechumenis',
      'mundum purget',
      'pro haereticis',
      'pro iudaeis',
      'pro paganis',
    ];
    expect(found(wordsOf(solemnPrayers()), order)).toEqual(order);
  });

  it('kneels at each of the nine', () => {
    expect(solemnPrayers().filter(({ posture }) => posture === 'kneel')).toHaveLength(9);
  });

  it('unveils the Cross in three stages', () => {
    expect(found(wordsOf(inPart('unveiling')), ['ecce lignum crucis'])).toHaveLength(3);
  });

  it.each([
    ['la', 'responde mihi'],
    ['en', 'answer me'],
    ['es', 'respondeme'],
    ['pt', 'responde me'],
  ])('writes out the refrain of the Reproaches each time, in %s', (language, ending) => {
    expect(found(wordsOf(inPart('reproaches'), language), [ending])).toHaveLength(10);
  });

  it('follows each of the ten stanzas of the hymn with a refrain', () => {
    const marks = inPart('hymn')
      .filter(isSpoken)
      .map(({ mark }) => mark);
    expect(marks.join(' ')).toMatch(/^antiphon( versicle antiphon){10}$/);
  });
});

describe('the prayer for the Jews', () => {
  it.each([
    ['la', /illuminet corda eorum.*omnis israel salvus fiat/],
    ['en', /enlighten their hearts.*israel may be saved/],
    ['es', /ilumine sus corazones.*todo israel se salve/],
    ['pt', /ilumine os seus coracoes.*todo o israel seja salvo/],
  ])('is that of 2008 in %s', (language, words) => {
    expect(wordsOf(inPart('for-the-jews'), language)).toMatch(words);
  });

  it.each([
    ['la', /perfid|velamen|obcaecat/],
    ['en', /faithless|perfid|veil|blindness/],
    ['es', /perfid|\bvelo\b|ceguera/],
    ['pt', /perfid|\bveu\b|\bceg/],
  ])('has none of the withdrawn wording in %s', (language, words) => {
    expect(wordsOf(solemnPrayers(), language)).not.toMatch(words);
  });
});

describe('the Passion', () => {
  it.each([
    ['la', 'consummatum est'],
    ['en', 'it is consummated'],
    ['es', 'todo esta cumplido'],
    ['pt', 'tudo esta cumprido'],
  ])('keeps the voices level to the last word of Christ, in %s', (language, words) => {
    const ofChrist = inPart('passion').filter(({ mark }) => mark === 'christ');
    expect(wordsOf(ofChrist.slice(-1), language)).toBe(words);
  });

  it('kneels at the death of the Lord', () => {
    const passion = inPart('passion');
    const kneeling = passion.findIndex(({ posture }) => posture === 'kneel');
    expect(wordsOf(passion.slice(0, kneeling))).toMatch(/tradidit spiritum$/);
  });
});

import { present } from '../../../src/components/reader/present';
import { LANGUAGES, TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { EUCHARISTIC_PRAYERS } from '../../../src/liturgy/ordinary-form/eucharisticPrayers';
import { DISPLAY_MODES } from '../../../src/services/storage/settings';
import { inPart, linesOf, readMass, said } from './read';

let mass;
let everyBlock;
beforeAll(async () => {
  mass = await readMass();
  everyBlock = (await Promise.all(EUCHARISTIC_PRAYERS.map(readMass))).flat();
});

const everyLine = () => TEXT_LANGUAGES.flatMap((language) => linesOf(everyBlock, language));
const linesMatching = (pattern) => everyLine().filter((line) => pattern.test(line));

it.each([
  ['greeting', 'Et cum spíritu tuo'],
  ['penitential-act', 'Confíteor Deo'],
  ['penitential-act', 'Quia peccávimus tibi'],
  ['penitential-act', 'Christe, eléison'],
  ['kyrie', 'Kýrie, eléison'],
  ['gloria', 'Glória in excélsis'],
  ['collect', 'Amen'],
  ['readings', 'Deo grátias'],
  ['gospel', 'Glória tibi, Dómine. Laus tibi, Christe'],
  ['nicene-creed', 'Credo in unum Deum'],
  ['apostles-creed', 'Credo in Deum Patrem'],
  ['offertory', 'Benedíctus Deus'],
  ['prayer-over-the-offerings', 'Suscípiat Dóminus'],
  ['roman-canon', 'Mortem tuam'],
  ['roman-canon', 'Quotiescúmque'],
  ['roman-canon', 'Salvátor mundi'],
  ['our-father', 'a malo. Quia tuum est regnum'],
  ['peace', 'Et cum spíritu tuo'],
  ['agnus-dei', 'dona nobis pacem'],
  ['communion', 'non sum dignus'],
  ['blessing', 'Qui fecit cælum'],
  ['dismissal', 'Deo grátias'],
])('gives the people their words at the %s: %s', (part, words) => {
  const theirs = inPart(mass, part).filter(({ style }) => style === 'people');
  expect(said(theirs, 'la')).toContain(words);
});

it.each([
  ['stand', 'Confíteor Deo'],
  ['sit', 'Verbum Dómini'],
  ['stand', 'Léctio sancti Evangélii'],
  ['stand', 'Credo in unum Deum'],
  ['sit', 'Lava me'],
  ['stand', 'Suscípiat Dóminus'],
  ['kneel', 'Hoc est enim'],
  ['stand', 'Pater noster'],
  ['stand', 'Ite, missa est'],
])('has the people %s at "%s"', (posture, words) => {
  const index = mass.findIndex((block) => said([block], 'la').includes(words));
  expect(mass.slice(0, index + 1).findLast((block) => block.posture)).toMatchObject({ posture });
});

it('has no Easter alleluia among its spoken words', () => {
  expect(linesMatching(/all?el[uú][iy]a/i)).toEqual([]);
});

it('has none of the words that are added only on some days', () => {
  expect(linesMatching(/sacratíssimum celebrántes|domingo|misma noche|bautismo:|Pentec/)).toEqual([]);
});

it('has no rubric or menu of the source among its spoken words', () => {
  expect(linesMatching(/[▶*†[\]…]|\(\)|\b(Vel|Or|O bien|Ou):|[VR]\/|aclama:|joins his hands/)).toEqual([]);
});

it('has none of the source’s misprints', () => {
  expect(
    linesMatching(/thiw|Brethen|he is adored|borne of|you said to|tómó|gLoria|El señor|que tornem|univérsiste/),
  ).toEqual([]);
});

it('keeps every row short enough for two narrow columns', () => {
  expect(linesOf(everyBlock, 'la').filter((line) => line.split(' ').length > 45)).toEqual([]);
});

describe.each(DISPLAY_MODES)('in %s mode', (mode) => {
  it.each(LANGUAGES)('leaves a reader of %s no empty or foreign row', (language) => {
    const isSound = ({ block, columns, lacksLatin }) =>
      block.posture || (!lacksLatin && columns.at(-1)?.language === (mode === 'latin' ? 'la' : language));
    expect(present(everyBlock, language, mode).filter((shown) => !isSound(shown))).toEqual([]);
  });
});

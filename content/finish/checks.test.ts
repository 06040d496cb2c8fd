import { findFaults } from './checks';

const prayer = {
  id: 'prayer',
  style: 'priest',
  la: 'Da nobis pacem et lucem, ut ad te cum gáudio veniámus.',
  en: 'Give us the peace and the light that lead to you.',
  es: 'Danos la paz y el gozo de los que van al cielo con el Señor.',
  pt: 'Dai-nos a paz do vosso reino, com uma luz que não se apaga.',
};
const faultsOf = (row, key = 'mass/test') => findFaults([{ key, rows: [{ ...prayer, ...row }] }]);
const oneFault = (words) => [expect.stringContaining(words)];

it('passes a row that is whole', () => {
  expect(faultsOf({})).toEqual([]);
});

it('refuses two passages with one key', () => {
  const passage = { key: 'mass/test', rows: [prayer] };
  expect(findFaults([passage, passage])).toEqual(['mass/test: two passages have this key']);
});

it('refuses two rows with one id', () => {
  expect(findFaults([{ key: 'mass/test', rows: [prayer, prayer] }])).toEqual(oneFault('two rows have this id'));
});

it('refuses an empty passage', () => {
  expect(findFaults([{ key: 'mass/test', rows: [] }])).toEqual(['mass/test: it has no rows']);
});

it('refuses a row with no words', () => {
  expect(faultsOf({ la: undefined, en: ' ', es: undefined, pt: undefined })).toEqual(oneFault('no words'));
});

it('names the passage, the row and each missing translation', () => {
  expect(faultsOf({ es: undefined, pt: '' })).toEqual(['mass/test, row prayer: it has no Spanish or Portuguese']);
});

it('refuses a translation left in Latin, whatever its accents', () => {
  expect(faultsOf({ es: prayer.la.replaceAll('á', 'a') })).toEqual(oneFault('the Spanish repeats the Latin'));
});

it('refuses a translation in another language', () => {
  expect(faultsOf({ pt: 'We ask for the peace of your house.' })).toEqual(oneFault('the Portuguese reads as English'));
});

it('does not take Portuguese pronouns for Spanish', () => {
  expect(faultsOf({ pt: 'Quero amá-lo, segui-lo, servi-lo e louvá-lo.' })).toEqual([]);
});

it('lets a few Greek words stand in every column', () => {
  const greek = 'Ágios o Theós.';
  expect(faultsOf({ la: greek, en: greek, es: greek, pt: greek })).toEqual([]);
});

it("passes a row of one language's edition alone", () => {
  expect(faultsOf({ only: 'pt', la: undefined, en: undefined, es: undefined })).toEqual([]);
});

it('passes a modern prayer that has no Latin', () => {
  expect(faultsOf({ la: undefined }, 'stations/test')).toEqual([]);
});

it('wants a rubric in Latin only in the 1962 Mass', () => {
  const rubric = { style: 'rubric', la: undefined };
  expect(faultsOf(rubric, 'rite/test')).toEqual(oneFault('it has no Latin'));
  expect(faultsOf(rubric, 'rosary/test')).toEqual([]);
});

it('wants a heading in every vernacular', () => {
  expect(faultsOf({ style: 'heading', en: undefined }, 'rosary/test')).toEqual(oneFault('it has no English'));
});

it.each(['$Per Dominum', 'v. Give us peace.', 'Peace. wait5', 'Ps 4:9 Peace.', 'Peace /:he bows:/', '<i>Peace</i>'])(
  'refuses the markup in "%s"',
  (en) => {
    expect(faultsOf({ en })).toEqual(oneFault('source markup'));
  },
);

it.each([{ la: 'Pro pérfidis Iudǽis.' }, { es: 'Por los judíos pérfidos.' }, { pt: 'Pela cegueira daquele povo.' }])(
  'refuses the withdrawn Good Friday wording in %o',
  (wording) => {
    expect(faultsOf(wording)).toEqual(oneFault('withdrawn'));
  },
);

it('refuses a citation that cannot be read', () => {
  expect(faultsOf({ style: 'citation', la: 'Tractus 3' })).toEqual(oneFault('"Tractus 3" cannot be read'));
});

import { readPart, readPassage, said } from './read';

/** The first words after each posture. */
const afterPostures = (blocks, language) =>
  blocks.flatMap(({ posture }, index) => {
    const next = said(blocks.slice(index + 1), language).split(/\s/);
    return posture ? `${posture} ${next.slice(0, 3).join(' ')}`.trim() : [];
  });

it.each([
  ['Christmas', '2027-12-25', 'gospel', 'es', ['genuflect y el verbo', 'stand y habito en']],
  ['the Epiphany', '2027-01-06', 'gospel', 'pt', ['genuflect e prostrando-se, o', 'stand e abrindo os']],
  ['Ash Wednesday', '2027-02-10', 'chants', 'la', ['kneel adiuva nos, deus,', 'sit']],
  ['Palm Sunday', '2027-03-21', 'epistle', 'la', ['genuflect ut in nomine', 'sit et omnis lingua']],
  ['Pentecost', '2027-05-16', 'chants', 'la', ['kneel veni, sancte spiritus,', 'sit veni, sancte spiritus,']],
])('has all kneel at the right words on %s', async (_, date, part, language, postures) => {
  expect(afterPostures(await readPart(date, part), language)).toEqual(postures);
});

it.each(['2027-03-21', '2027-03-23', '2027-03-24'])('pairs the voices of the Passion of %s', async (date) => {
  const answer = (await readPart(date, 'gospel')).find((block) => said([block]) === 'tu dicis.');
  expect(answer.mark).toBe('christ');
  expect(['en', 'es', 'pt'].map((language) => said([answer], language).replace(/[^a-z ]/g, ''))).toEqual([
    'thou sayest it',
    'tu lo dices',
    'tu o dizes',
  ]);
});

it('sings the Alleluia of Christmas Eve only on a Sunday', async () => {
  expect(said(await readPart('2028-12-24', 'chants'))).toContain('crastina die');
  expect(said(await readPart('2027-12-24', 'chants'))).not.toContain('crastina die');
});

it("drops the alleluia of the martyrs' Offertory once Septuagesima has come", async () => {
  expect(said(await readPart('2027-01-22', 'offertory'))).toContain('alleluia');
  expect(said(await readPart('2035-01-22', 'offertory'))).not.toContain('alleluia');
});

it('gives St Barnabas the Paschal Introit when Pentecost is late', async () => {
  expect(said(await readPart('2038-06-11', 'introit'))).toMatch(/^protexisti me/);
});

describe('where the upstream has the wrong text', () => {
  it.each([
    ['conversion-of-paul/gospel', 'la', 'reliquimus omnia'],
    ['john-gualbert/gradual', 'la', 'praevenisti eum'],
    ['justin/paschal-alleluia/paschal', 'la', 'sapientia huius mundi'],
    ['seven-sorrows/collect', 'la', 'qui dolores eius'],
    ['all-saints/secret', 'la', 'nostrae devotionis'],
    ['josaphat/communion', 'la', 'pastor bonus: et cognosco'],
    ['antony-the-abbot/secret', 'la', 'sanctus antonius'],
    ['anicetus/collect/paschal', 'pt', 'aniceto'],
    ['requiem/tract', 'la', 'fidelium defunctorum'],
    ['holy-cross/postcommunion', 'en', 'holy cross'],
    ['basilicas-of-peter-and-paul/postcommunion', 'en', 'chosen stones'],
    ['lent-ember-saturday/lesson-3-prayer', 'es', 'preces de tu pueblo'],
    ['christopher/collect', 'es', 'amor de tu nombre'],
    ['john-of-the-cross/collect', 'pt', 'de si mesmo e a cruz'],
    ['palm-sunday/communion/lenten', 'pt', 'calice'],
  ])('%s (%s) says "%s"', async (key, language, words) => {
    expect(said(await readPassage(key), language)).toContain(words);
  });
});

it('cites the right psalm where the upstream has dropped a digit', async () => {
  const citation = (await readPart('2027-04-03', 'offertory')).find(({ style }) => style === 'citation');
  expect(citation.la).toBe('Ps 117:26-27');
});

it('has the whole Mass of St Romanus for the years without a vigil', async () => {
  expect(said(await readPart('2031-08-09', 'introit', 'romanus'))).toMatch(/^laetabitur iustus/);
});

it('gives St Agnes the Tract of a martyr', async () => {
  expect(said(await readPart('2008-01-21', 'chants'))).toContain('pro cuius amore sanguinem tuum fudisti');
});

it('ends the Communion of the Maccabees as the Common does', async () => {
  expect(said(await readPassage('maccabees/communion'))).toMatch(/qui vos persequuntur\.$/);
});

it('has Christ lifted up from the earth in the Spanish Gospel of the Holy Cross', async () => {
  expect(said(await readPassage('holy-cross/gospel'), 'es')).toContain('levantado de la tierra');
});

it.each(['symphorosa-and-sons', 'sixtus-and-companions'])(
  'follows the Latin in the English Postcommunion of %s',
  async (formulary) => {
    expect(said(await readPassage(`${formulary}/postcommunion`), 'en')).toMatch(/o lord, .* receive with a pure mind/);
  },
);

it.each(['la', 'en', 'es', 'pt'])(
  'leads from the last Ember lesson into its hymn with a colon in %s',
  async (language) => {
    expect(said(await readPassage('advent-ember-saturday/lesson-5'), language)).toMatch(/\w:$/);
  },
);

it('keeps the words over the bread in one row on Holy Thursday', async () => {
  const rows = (await readPassage('holy-thursday/epistle')).map((block) => said([block]));
  expect(rows).toContainEqual(expect.stringContaining('manducate: hoc est corpus meum'));
});

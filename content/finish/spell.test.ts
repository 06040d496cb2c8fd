import { spell } from './spell';

describe('Latin', () => {
  it.each([
    ['has i for j', 'Jesus, cujus JUSTITIA', 'Iesus, cuius IUSTITIA'],
    ['has cæl- for cœl-', 'Coeli, cœlum, caelo', 'Cæli, cælum, cælo'],
    ['has ligatures', 'Aetérnae quaésumus saécula poena', 'Ætérnæ quǽsumus sǽcula pœna'],
    ['keeps apart the vowels that are sounded apart', 'Israel Michaélis poëma', 'Ísraël Michaélis poëma'],
    ['has one form of each word', 'eúmdem Génitrix quotidiánum lácryma', 'eúndem Génetrix cotidiánum lácrima'],
  ])('%s', (_, written, printed) => {
    expect(spell(written, 'la')).toBe(printed);
  });
});

describe('Portuguese', () => {
  it.each([
    ['loses the accents of 1950', 'Êle, sôbre, mùtuamente, iniqüidade', 'Ele, sobre, mutuamente, iniquidade'],
    ['keeps those that are still written', 'pôde, pôr, têm, fôssemos, àquele', 'pôde, pôr, têm, fôssemos, àquele'],
    ['has an accent for the apostrophe after a capital', "E' tarde. O' Deus", 'É tarde. Ó Deus'],
    ['has the forms of Brazil', 'Eis-aqui a cousa que vêem', 'Eis aqui a coisa que veem'],
  ])('%s', (_, written, printed) => {
    expect(spell(written, 'pt')).toBe(printed);
  });

  it('is left as it is when it is already Brazilian', () => {
    const modern = 'Com convicção e expectativa, o egípcio guardou intacto o pacto: recepção apta, corrupção nenhuma.';
    expect(spell(modern, 'pt')).toBe(modern);
  });
});

describe('English', () => {
  it.each([
    ['is British', 'honor, favored, splendor', 'honour, favoured, splendour'],
    ['has the spelling of today', 'He shewed the burthen to day', 'He showed the burden today'],
    ['does not join "day to day"', 'from day to day', 'from day to day'],
  ])('%s', (_, written, printed) => {
    expect(spell(written, 'en')).toBe(printed);
  });
});

describe('Spanish', () => {
  it.each([
    ['drops the accents that are no longer written', 'Vió á tí ó dió fé', 'Vio a ti o dio fe'],
    ['gains those that now are', 'Jesus habia, oracion, teneis', 'Jesús había, oración, tenéis'],
    ['accents a verb and its pronoun as one word', 'respondióle, díjoles, alegráos', 'respondiole, díjoles, alegraos'],
    ['has the letters of today', 'Jesu-Christo, Joseph, muger, linage', 'Jesucristo, José, mujer, linaje'],
  ])('%s', (_, written, printed) => {
    expect(spell(written, 'es')).toBe(printed);
  });

  it('is left as it is when it is already modern', () => {
    const modern = 'Oísteis que hacía seis días iba hacia Sion una mujer sabia y seria.';
    expect(spell(modern, 'es')).toBe(modern);
  });
});

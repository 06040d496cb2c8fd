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
    ['drops silent letters', 'protecção, Egipto, baptismo, Omnipotente', 'proteção, Egito, batismo, Onipotente'],
    ['has the accents of Brazil', 'Unigénito, demónio, pecámos, vêem', 'Unigênito, demônio, pecamos, veem'],
    ['joins its pronouns as Brazil does', 'amá-l’O e crer n’Ele', 'amá-Lo e crer Nele'],
    ['writes out a title in its gender', 'da B. Ana e do B. Tito', 'da bem-aventurada Ana e do bem-aventurado Tito'],
    ['writes out a title in its number', 'vossos B. B. Mártires', 'vossos bem-aventurados Mártires'],
    ['tells São from Santo', 'S. João e S. Henrique', 'São João e Santo Henrique'],
  ])('%s', (_, written, printed) => {
    expect(spell(written, 'pt')).toBe(printed);
  });

  it('is left as it is when it is already Brazilian', () => {
    const modern = 'Com convicção e expectativa, o egípcio guardou intacto o pacto: recepção apta, corrupção nenhuma.';
    expect(spell(modern, 'pt')).toBe(modern);
  });
});

it('spells English the British way', () => {
  expect(spell('The Savior honored our labors.', 'en')).toBe('The Saviour honoured our labours.');
});

it('drops the accents that Spanish no longer writes', () => {
  expect(spell('Fué y vió a S. Juan.', 'es')).toBe('Fue y vio a San Juan.');
});

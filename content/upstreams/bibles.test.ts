import { bibles } from './bibles';

function figueiredo(verse, vulgate) {
  const readFile = (path) =>
    JSON.stringify({ versiculos: [{ n: 1, texto: path.includes('vulgata') ? vulgate : verse }] });
  return bibles(readFile)('Rom 1', '1', 'pt');
}

describe('a capital after a colon in Figueiredo', () => {
  it('is lowered where the Vulgate has none', () => {
    expect(figueiredo('Saiu: Porque chovia; E voltou.', 'Exiit: quia pluebat; et rediit.')).toBe(
      'Saiu: porque chovia; e voltou.',
    );
  });

  it('is kept only at the colon where the Vulgate begins a speech', () => {
    expect(figueiredo('Parou: E gritou: Vinde: Porque chove.', 'Stetit: et clamavit: Venite: quia pluit.')).toBe(
      'Parou: e gritou: Vinde: porque chove.',
    );
  });

  it('is kept after a verb of saying, where the Vulgate reports the speech', () => {
    expect(figueiredo('Eu digo-vos: Hoje chove.', 'Dico vobis quia hodie pluit.')).toBe('Eu digo-vos: Hoje chove.');
  });

  it('is respelled before it is lowered', () => {
    expect(figueiredo("Vamos: E' tarde.", 'Eamus: sero est.')).toBe('Vamos: é tarde.');
  });
});

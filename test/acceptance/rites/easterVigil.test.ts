import { isSpoken } from '../../../src/liturgy/text';
import { readMass, wordsOf } from '../latin-mass/missal';

let vigil;
beforeAll(async () => {
  vigil = await readMass('2027-03-27', { form: 'sung' });
});

const beside = (latin, language) => wordsOf([vigil.blocks.find((block) => wordsOf([block]).includes(latin))], language);

describe('the Easter Vigil', () => {
  it('runs in the order of 1962', () => {
    const order = [
      'novum hunc ignem',
      'christus heri et hodie',
      'angelica turba',
      'in principio creavit',
      'in vigilia matutina',
      'germen domini',
      'scripsit moyses canticum',
      'sancta dei genetrix',
      'unde benedico te',
      'sicut cervus desiderat',
      'abrenuntiatis',
      'ab omni peccato libera',
      'gloria in excelsis',
      'hanc sacratissimam noctem',
      'si consurrexistis',
      'confitemini domino',
      'vespere autem sabbati',
      'preces populi tui',
      'hac potissimum nocte',
      'hoc est enim corpus',
      'laudate dominum in sanctis',
      'benedictus dominus deus israel',
      'spiritum nobis',
      'ite missa est alleluia',
      'benedicat vos',
    ];
    expect(vigil.latin.match(new RegExp(order.join('|'), 'g'))).toEqual(order);
  });

  it('greets the light three times', () => {
    expect(vigil.said('easter-vigil-procession')).toMatch(/^(lumen christi deo gratias ?){3}$/);
  });

  it('has the short Litany, a row for each invocation', () => {
    const rowsIn = (part) => vigil.inPart(part).filter(isSpoken).length;
    expect([rowsIn('easter-vigil-litany-first-part'), rowsIn('easter-vigil-litany-second-part')]).toEqual([48, 31]);
  });

  it('sings "Totamque" once, after the third lowering of the candle', () => {
    const sung = vigil.said('easter-vigil-baptismal-water').match(/descendat|totamque/g);
    expect(sung).toEqual(['descendat', 'descendat', 'descendat', 'totamque']);
  });

  it('has no Offertory antiphon', () => {
    expect(vigil.said('offertory')).toBe('dominus vobiscum et cum spiritu tuo oremus');
  });

  it('ends the Secret aloud', () => {
    expect(wordsOf(vigil.inPart('secret').filter(({ silent }) => !silent))).toBe('per omnia saecula saeculorum amen');
  });

  it('does not pray for an emperor in Portuguese', () => {
    expect(vigil.said('easter-vigil-exsultet', 'pt')).not.toContain('imperador');
  });

  it.each([
    ['incensum cereum', 'en', 'lighted candle'],
    ['incensum cereum', 'es', 'cirio encendido'],
    ['incensum cereum', 'pt', 'cirio aceso'],
    ['columnae illuminatione', 'pt', 'clarao da coluna'],
    ['nasci profuit', 'es', 'aprovechado nacer'],
    ['exspoliavit aegyptios', 'es', 'despojo a los egipcios'],
    ['lignum pomiferum', 'en', 'fruit tree'],
    ['faciamus hominem', 'es', 'hagamos al hombre'],
    ['faciamus hominem', 'pt', 'facamos o homem'],
    ['redemptor mundi deus', 'es', 'ten piedad'],
    ['ab omni peccato libera', 'en', 'deliver us'],
    ['confitemini domino', 'es', 'porque es bueno'],
    ['collaudate eum', 'es', 'todos los pueblos'],
  ])('translates "%s" beside it in %s', (latin, language, words) => {
    expect(beside(latin, language)).toContain(words);
  });
});

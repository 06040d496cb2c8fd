import { isSpoken } from '../../../src/liturgy/text';
import { readMass } from '../latin-mass/missal';

const HOLY_THURSDAY = '2027-03-25';

describe.each(['low', 'sung'])('the evening Mass of Holy Thursday, %s', (form) => {
  let mass;
  beforeAll(async () => {
    mass = await readMass(HOLY_THURSDAY, { form });
  });

  it('has the washing of feet between the Gospel and the Offertory', () => {
    expect(mass.latin).toMatch(/ante diem festum.*mandatum novum.*ubi caritas.*tu lavasti pedes.*dextera domini fecit/);
  });

  it('has its own Communicantes, which runs on to St Joseph', () => {
    expect(mass.said('communicantes')).toMatch(/pro nobis est traditus.*christi sed et beati [ij]oseph/);
  });

  it('has its own Hanc igitur, which names Our Lord and so ends "through the same"', () => {
    expect(mass.said('hanc-igitur')).toMatch(/offerimus ob diem.*per eu[nm]dem christum/);
  });

  it.each([
    ['la', 'hoc est hodie'],
    ['en', 'that is today'],
    ['es', 'esto es hoy'],
    ['pt', 'isto e hoje'],
  ])('says in %s that the eve of the Passion is today', (language, words) => {
    expect(mass.said('qui-pridie', language)).toContain(words);
  });

  it('says its own Canon in silence', () => {
    const canon = ['communicantes', 'hanc-igitur', 'qui-pridie'].flatMap(mass.inPart);
    expect(canon.filter((block) => isSpoken(block) && !block.silent)).toEqual([]);
  });

  it('answers the Agnus Dei three times with miserere nobis', () => {
    expect(mass.said('agnus-dei').match(/miserere nobis/g)).toHaveLength(3);
  });

  it('does not pray for peace before Communion', () => {
    expect(mass.latin).not.toMatch(/dona nobis pacem|qui dixisti apostolis/);
  });

  it('sings four psalms at Communion, with the antiphon after each', () => {
    expect(mass.said('holy-thursday-communion-psalms')).toMatch(
      /faciatis dominus regit me.*faciatis deus [ij]udicium.*faciatis benedic anima.*faciatis laudate.*faciatis$/,
    );
  });

  it('goes from the Placeat straight to the procession', () => {
    expect(mass.latin).toContain(`benedicamus domino deo gratias ${mass.said('placeat')} pange lingua`);
  });

  it('sings all six stanzas of the Pange lingua', () => {
    expect(mass.said('holy-thursday-procession')).toMatch(
      /^pange lingua.*nobis datus.*in supremae.*verbum caro.*tantum ergo.*genitori.*amen$/,
    );
  });

  it('ends with the whole of Psalm 21 as the altars are stripped', () => {
    expect(mass.latin).toMatch(/diviserunt sibi.*respice in me.*quem fecit dominus diviserunt sibi.*sortem$/);
  });
});

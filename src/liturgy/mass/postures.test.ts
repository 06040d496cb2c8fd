import { outlineOfMass } from '.';
import { ordoOf } from '../ordo';

const GREEN_SUNDAY = ordoOf('2027-07-11', 'day', 'low');

function postureDuring(id, changes) {
  const outline = outlineOfMass({ ...GREEN_SUNDAY, ...changes });
  const place = outline.findIndex((step) => step.id === id);
  const rows = outline.slice(0, place + 1).flatMap((step) => step.rows ?? []);
  return rows.findLast((row) => row.posture)?.posture;
}

describe("the people's posture", () => {
  it.each([
    ['confiteor', 'kneel', 'kneel'],
    ['kyrie', 'kneel', 'stand'],
    ['collect', 'kneel', 'stand'],
    ['epistle', 'sit', 'sit'],
    ['gospel', 'stand', 'stand'],
    ['et-incarnatus', 'genuflect', 'genuflect'],
    ['crucifixus', 'stand', 'stand'],
    ['offertory-oremus', 'stand', 'stand'],
    ['offertory', 'sit', 'sit'],
    ['lavabo', 'sit', 'sit'],
    ['preface', 'sit', 'stand'],
    ['consecration', 'kneel', 'kneel'],
    ['pater-noster', 'kneel', 'stand'],
    ['people-communion', 'kneel', 'kneel'],
    ['postcommunion', 'kneel', 'stand'],
    ['blessing', 'kneel', 'kneel'],
    ['et-verbum-caro', 'genuflect', 'genuflect'],
    ['et-habitavit', 'stand', 'stand'],
  ])('at %s is to %s at Low Mass and to %s at Sung Mass', (id, low, sung) => {
    expect([postureDuring(id, { form: 'low' }), postureDuring(id, { form: 'sung' })]).toEqual([low, sung]);
  });

  it.each(['requiem', 'penitential'])('is to kneel for the prayers of a sung %s Mass', (kind) => {
    expect(postureDuring('collect', { form: 'sung', [kind]: true })).toBe('kneel');
    expect(postureDuring('postcommunion', { form: 'sung', [kind]: true })).toBe('kneel');
  });

  it('is to kneel while Et incarnatus is sung on the feasts of the Incarnation', () => {
    expect(postureDuring('et-incarnatus', { form: 'sung', kneelAtIncarnatus: true })).toBe('kneel');
  });
});

import uniq from 'lodash/uniq';

import { outlineOfMass } from '.';
import { ordoOf } from '../ordo';
import { MASS_PARTS } from './parts';

const GREEN_SUNDAY = ordoOf('2027-07-11', 'day', 'low');

const outline = (changes = {}) => outlineOfMass({ ...GREEN_SUNDAY, ...changes });
const ids = (changes = {}) => outline(changes).map(({ id }) => id);
const parts = (changes = {}) => uniq(outline(changes).map(({ part }) => part));
const step = (id, changes = {}) => outline(changes).find((each) => each.id === id);

describe('the order of Mass', () => {
  it.each([
    ['low', []],
    ['sung', ['introit', 'communion']],
  ])('puts the priest’s parts of %s Mass in order', (form, ofChoir) => {
    const said = parts({ form }).filter((part) => !ofChoir.includes(part));
    expect(said).toEqual(MASS_PARTS.filter((part) => said.includes(part)));
  });

  it('opens a part with its heading, its posture and its rubric', () => {
    const kyrie = ids({ form: 'sung' }).filter((id) => id.startsWith('kyrie'));
    expect(kyrie).toEqual(['kyrie-heading', 'kyrie-posture', 'kyrie-rubric', 'kyrie']);
  });

  it('puts the Gloria of an Ember day after the lessons', () => {
    const said = ids({ lessons: 1 });
    expect(said.filter((id) => ['kyrie', 'lesson-1', 'gloria'].includes(id))).toEqual(['kyrie', 'lesson-1', 'gloria']);
  });

  it('begins with the note that says why this Mass is said', () => {
    const transferred = ordoOf('2027-04-05', 'day', 'low');
    expect(outlineOfMass(transferred)[0].rows).toMatchObject([{ style: 'rubric', en: transferred.note.en }]);
  });

  it('has no greeting before a Passion', () => {
    expect(ids()).toContain('gospel-greeting');
    expect(ids({ passion: true })).not.toContain('gospel-greeting');
  });
});

describe('Low and Sung Mass', () => {
  it.each(['altar-incense', 'offering-incense'])('has %s only when sung', (part) => {
    expect(parts({ form: 'sung' })).toContain(part);
    expect(parts({ form: 'low' })).not.toContain(part);
  });

  it.each([
    ['the Introit before the prayers at the foot of the altar', 'entrance introit foot-of-altar'],
    ['the Communion antiphon at the people’s Communion', 'people-communion communion ablutions'],
  ])('sings %s', (_, order) => {
    expect(parts({ form: 'sung' }).join(' ')).toContain(order);
  });

  it.each([
    [{ form: 'sung' }, true],
    [{ form: 'low' }, false],
    [{ form: 'sung', requiem: true }, false],
    [{ form: 'sung', passion: true }, false],
  ])('blesses incense before the Gospel of %j: %s', (changes, blesses) => {
    expect(ids(changes).includes('gospel-incense')).toBe(blesses);
  });

  it('has the prayers after Mass only when low', () => {
    expect(parts({ form: 'low' })).toContain('leonine-prayers');
    expect(parts({ form: 'sung' })).not.toContain('leonine-prayers');
  });

  it('sings the Vidi aquam in place of the Asperges', () => {
    const antiphon = step('sprinkling-antiphon', { form: 'sung', sprinkling: 'vidi-aquam' });
    expect(antiphon.passage).toBe('mass/sprinkling-antiphon/vidi-aquam');
  });

  it('reads the Last Gospel quietly only when sung', () => {
    expect(step('in-principio', { form: 'sung' }).silent).toBe(true);
    expect(step('in-principio', { form: 'low' }).silent).toBe(false);
  });
});

describe('what is left out', () => {
  const sung = { form: 'sung', sprinkling: 'asperges' };

  it.each(['sprinkling-doxology', 'iudica-me', 'lavabo-doxology'])('drops %s in Passiontide', (id) => {
    expect(ids(sung)).toContain(id);
    expect(ids({ ...sung, passiontide: true })).not.toContain(id);
  });

  it.each(['iudica-me', 'altar-incense', 'iube-domine', 'people-incense-rubric', 'lavabo-doxology', 'peace'])(
    'drops %s at a Requiem',
    (id) => {
      expect(ids(sung)).toContain(id);
      expect(ids({ ...sung, requiem: true })).not.toContain(id);
    },
  );

  it('keeps the incensing of the offerings at a sung Requiem', () => {
    expect(ids({ form: 'sung', requiem: true })).toContain('offering-incense');
  });

  it.each([
    ['ite', true],
    ['ite-alleluia', true],
    ['benedicamus', false],
    ['requiescant', false],
  ])('gives a blessing after %s: %s', (dismissal, blesses) => {
    expect(parts({ dismissal }).includes('blessing')).toBe(blesses);
  });

  it('has no Last Gospel where the ordo has none', () => {
    expect(parts({ lastGospel: 'none' })).not.toContain('last-gospel');
  });
});

describe('the Canon', () => {
  it('marks the Communicantes as proper only in a form of the day', () => {
    expect(step('communicantes').proper).toBe(false);
    expect(step('communicantes', { communicantes: 'epiphany' }).proper).toBe(true);
  });

  it('marks the Hanc igitur as proper only in a form of the day', () => {
    expect(step('hanc-igitur').proper).toBe(false);
    expect(step('hanc-igitur', { hancIgitur: 'easter-pentecost' }).proper).toBe(true);
  });
});

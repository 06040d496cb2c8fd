import { changePart, changeStep, stepsOfRite, withBlessing } from './weave';

const step = (id, part = id) => ({ id, part, passage: `mass/${id}` });
const ids = (steps) => steps.map(({ id }) => id).join(' ');

const MASS = [
  step('entrance'),
  step('introibo', 'foot-of-altar'),
  step('confiteor', 'foot-of-altar'),
  step('ascent'),
  step('introit-posture', 'introit'),
  step('introit'),
];

describe('changePart', () => {
  it('puts the changed steps where the part stood', () => {
    const changed = changePart(MASS, 'foot-of-altar', (own) => own.reverse());
    expect(ids(changed)).toBe('entrance confiteor introibo ascent introit-posture introit');
  });

  it('refuses a part that the Mass lacks', () => {
    expect(() => changePart(MASS, 'creed', () => [])).toThrow('This Mass has no creed');
  });
});

describe('changeStep', () => {
  it('changes one step and leaves the rest of its part', () => {
    const changed = changeStep(MASS, 'introibo', (own) => [own, step('psalm')]);
    expect(ids(changed)).toBe('entrance introibo psalm confiteor ascent introit-posture introit');
  });

  it('refuses a step that the Mass lacks', () => {
    expect(() => changeStep(MASS, 'gloria', () => [])).toThrow('This Mass has no step "gloria"');
  });
});

describe('stepsOfRite', () => {
  it('keeps a rite’s own Gospel apart from that of the Mass', () => {
    expect(stepsOfRite('palms')('gospel')).toEqual({
      id: 'palms-gospel',
      part: 'palms-gospel',
      proper: true,
      tinted: false,
      passage: 'rite/palms/gospel',
    });
  });

  it('can place a step in a part of the Mass', () => {
    expect(stepsOfRite('holy-thursday')('bells', 'gloria').part).toBe('gloria');
  });
});

describe('withBlessing', () => {
  it('puts the blessing in place of every prayer before the Introit', () => {
    expect(ids(withBlessing(MASS, [step('ashes')]))).toBe('entrance ashes introit-posture introit');
  });

  it('puts the blessing before an Introit that is sung', () => {
    const sung = [step('entrance'), step('introit'), step('foot-of-altar'), step('altar-incense')];
    expect(ids(withBlessing(sung, [step('ashes')]))).toBe('entrance ashes introit altar-incense');
  });
});

import { MENUS } from '../../../src/i18n/menus';
import { bearingsAt } from '../../../src/liturgy/bearings';
import { landmarkAt } from '../../../src/liturgy/mass/landmarks';
import { massesOn } from '../../../src/liturgy/ordo';
import { readMass } from './missal';

// Between them, the Masses of these days have every rite.
const DAYS = ['02-02', '02-10', '02-20', '03-21', '03-25', '03-26', '03-27', '05-03', '05-27', '11-05'];

it.each(DAYS)('says what is seen or heard at each heading of every Mass on %s', async (day) => {
  for (const { id } of massesOn(`2027-${day}`)) {
    const { blocks } = await readMass(`2027-${day}`, { mass: id, form: 'sung' });
    const landmarks = blocks.filter(({ style }) => style === 'heading').map((heading) => landmarkAt(blocks, heading));
    expect(landmarks.filter(({ name, rubric }) => !rubric && !MENUS.en.guide.signs[name])).toEqual([]);
  }
});

it.each(DAYS)('gives in the running head the posture that Contents names, on %s', async (day) => {
  const { signs, signsWhenSung } = MENUS.en.guide;
  const { blocks } = await readMass(`2027-${day}`, { form: 'sung' });
  const atOdds = blocks
    .filter(({ style }) => style === 'heading')
    .filter((heading) => {
      const { name } = landmarkAt(blocks, heading);
      const named = (signsWhenSung[name] ?? signs[name])?.match(/All (stand|sit|kneel)/)?.[1];
      return named && named !== bearingsAt(blocks, heading.id).posture;
    });
  expect(atOdds).toEqual([]);
});

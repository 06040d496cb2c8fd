import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { postureAt } from './postures';
import { properSteps } from './propers';
import { heading, part, posture, properPart, rubric, words } from './steps';

function sprinkling(ordo: MassOrdo): Step[] {
  const chant = ordo.sprinkling;
  if (!chant) return [];
  const antiphon = words('sprinkling-antiphon', chant);
  return part('sprinkling', [
    heading('sprinkling', chant),
    postureAt('sprinkling', ordo),
    rubric('sprinkling'),
    antiphon,
    words('sprinkling-verse', chant),
    !ordo.passiontide && { id: 'sprinkling-doxology', passage: 'common/gloria-patri' },
    { ...antiphon, id: 'sprinkling-antiphon-repeated' },
    words('sprinkling-versicle', chant),
    words('sprinkling-prayer'),
    posture('vesting', 'sit'),
    rubric('vesting'),
  ]);
}

function footOfAltar(ordo: MassOrdo): Step[] {
  return part('foot-of-altar', [
    heading('foot-of-altar'),
    postureAt('foot-of-altar', ordo),
    rubric('foot-of-altar', ordo.form),
    words('introibo'),
    !ordo.passiontide && !ordo.requiem && words('iudica-me'), // n. 425
    words('confiteor'),
  ]);
}

/** Any Sung Mass may have incense (n. 426), but a Requiem has none before the Offertory. */
export const hasIncenseBeforeOffertory = (ordo: MassOrdo): boolean => ordo.form === 'sung' && !ordo.requiem;

function altarIncense(ordo: MassOrdo): Step[] {
  if (!hasIncenseBeforeOffertory(ordo)) return [];
  return part('altar-incense', [heading('altar-incense'), words('altar-incense')]);
}

function introit(ordo: MassOrdo): Step[] {
  return properPart('introit', [
    heading('introit'),
    postureAt('introit', ordo),
    rubric('introit', ordo.form),
    ...properSteps(ordo, 'introit'),
  ]);
}

/** From the entrance to the Introit, which a choir has sung well before the priest reads it. */
export function preparation(ordo: MassOrdo): Step[] {
  const isSung = ordo.form === 'sung';
  return [
    ...part('entrance', [postureAt('entrance', ordo), rubric('entrance')]),
    ...sprinkling(ordo),
    ...(isSung ? introit(ordo) : []),
    ...footOfAltar(ordo),
    ...part('ascent', [words('ascent')]),
    ...altarIncense(ordo),
    ...(isSung ? part('introit-read', [rubric('introit-read')]) : introit(ordo)),
  ];
}

import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { postureAt } from './postures';
import { properSteps } from './propers';
import { greeting, heading, part, properPart, rubric, words } from './steps';

function agnusDei(ordo: MassOrdo): Step[] {
  return part('agnus-dei', [
    heading('agnus-dei'),
    postureAt('agnus-dei', ordo),
    // At a Requiem the petitions are for the dead, so nobody strikes the breast.
    !ordo.requiem && rubric('agnus-dei'),
    words('agnus-dei', ordo.requiem ? 'requiem' : 'common'),
  ]);
}

function priestCommunion(ordo: MassOrdo): Step[] {
  return part('priest-communion', [
    heading('priest-communion'),
    postureAt('priest-communion', ordo),
    words('priest-communion'),
  ]);
}

function antiphon(ordo: MassOrdo): Step[] {
  return properPart('communion', [
    heading('communion'),
    rubric('communion', ordo.form),
    ...properSteps(ordo, 'communion'),
  ]);
}

function postcommunion(ordo: MassOrdo): Step[] {
  return properPart('postcommunion', [
    heading('postcommunion'),
    postureAt('postcommunion', ordo),
    greeting('postcommunion'),
    ...properSteps(ordo, 'postcommunion'),
  ]);
}

/** From the Our Father to the last prayer before the dismissal. */
export function communion(ordo: MassOrdo): Step[] {
  return [
    ...part('pater-noster', [heading('pater-noster'), postureAt('pater-noster', ordo), words('pater-noster')]),
    ...part('fraction', [heading('fraction'), words('fraction')]),
    ...agnusDei(ordo),
    ...part('peace', [!ordo.requiem && words('peace')]),
    ...priestCommunion(ordo),
    ...part('people-communion', [heading('people-communion'), words('people-communion')]),
    ...part('ablutions', [heading('ablutions'), postureAt('ablutions', ordo), words('ablutions')]),
    ...antiphon(ordo),
    ...postcommunion(ordo),
    ...properSteps(ordo, 'prayer-over-people'),
  ];
}

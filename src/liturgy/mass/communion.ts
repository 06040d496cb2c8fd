import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { postureAt } from './postures';
import { properSteps } from './propers';
import { greeting, heading, part, properPart, rubric, sungByAll, words } from './steps';

function agnusDei(ordo: MassOrdo): Step[] {
  return part('agnus-dei', [
    heading('agnus-dei'),
    postureAt('agnus-dei', ordo),
    // At a Requiem the petitions are for the dead, so nobody strikes the breast.
    !ordo.requiem && rubric('agnus-dei'),
    sungByAll(words('agnus-dei', ordo.requiem ? 'requiem' : 'common'), ordo),
  ]);
}

function priestCommunion(ordo: MassOrdo): Step[] {
  return part('priest-communion', [
    heading('priest-communion'),
    postureAt('priest-communion', ordo),
    words('priest-communion'),
  ]);
}

function peopleCommunion(): Step[] {
  return part('people-communion', [
    heading('people-communion'),
    words('communion-confiteor'),
    words('people-communion'),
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

/** From the Our Father to the last prayer before the dismissal. A choir sings the antiphon before the priest reads it. */
export function communion(ordo: MassOrdo): Step[] {
  const isSung = ordo.form === 'sung';
  return [
    ...part('pater-noster', [heading('pater-noster'), postureAt('pater-noster', ordo), words('pater-noster')]),
    ...part('fraction', [heading('fraction'), words('fraction')]),
    ...agnusDei(ordo),
    ...part('peace', [!ordo.requiem && words('peace')]),
    ...priestCommunion(ordo),
    ...peopleCommunion(),
    ...(isSung ? antiphon(ordo) : []),
    ...part('ablutions', [heading('ablutions'), postureAt('ablutions', ordo), words('ablutions')]),
    ...(isSung ? part('communion-read', [rubric('communion-read')]) : antiphon(ordo)),
    ...postcommunion(ordo),
    ...properSteps(ordo, 'prayer-over-people'),
  ];
}

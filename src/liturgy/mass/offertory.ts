import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { postureAt } from './postures';
import { properSteps } from './propers';
import { greeting, heading, part, posture, properPart, rubric, words } from './steps';

function antiphon(ordo: MassOrdo): Step[] {
  const oremusAndAntiphon = properSteps(ordo, 'offertory');
  return properPart('offertory', [
    heading('offertory'),
    postureAt('offertory', ordo),
    greeting('offertory'),
    ...oremusAndAntiphon.slice(0, 1),
    posture('offertory-antiphon', 'sit'),
    ...oremusAndAntiphon.slice(1),
  ]);
}

function offering(ordo: MassOrdo): Step[] {
  return part('offering', [
    heading('offering'),
    postureAt('offering', ordo),
    words('host-offering'),
    rubric('water'),
    words('water', ordo.requiem ? 'unblessed' : 'blessed'),
    words('chalice-offering'),
  ]);
}

function incense(ordo: MassOrdo): Step[] {
  if (ordo.form === 'low') return [];
  // At a Requiem only the priest is incensed.
  const ofPeople = ordo.requiem ? [] : [posture('people-incense', 'stand'), rubric('people-incense')];
  return part('offering-incense', [heading('offering-incense'), words('offering-incense'), ...ofPeople]);
}

function lavabo(ordo: MassOrdo): Step[] {
  return part('lavabo', [
    heading('lavabo'),
    postureAt('lavabo', ordo),
    words('lavabo'),
    !ordo.passiontide && !ordo.requiem && words('lavabo-doxology'),
    words('suscipe-sancta-trinitas'),
  ]);
}

/** From the Offertory antiphon to the Secret. */
export function offertory(ordo: MassOrdo): Step[] {
  return [
    ...antiphon(ordo),
    ...offering(ordo),
    ...incense(ordo),
    ...lavabo(ordo),
    ...part('orate-fratres', [heading('orate-fratres'), words('orate-fratres')]),
    ...properPart('secret', [heading('secret'), rubric('secret'), ...properSteps(ordo, 'secret')]),
  ];
}

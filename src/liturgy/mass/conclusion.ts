import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { postureAt } from './postures';
import { properSteps } from './propers';
import { greeting, heading, part, posture, properPart, rubric, silent, words } from './steps';

function dismissal(ordo: MassOrdo): Step[] {
  return part('dismissal', [
    heading('dismissal'),
    postureAt('dismissal', ordo),
    greeting('dismissal'),
    words('dismissal', ordo.dismissal),
  ]);
}

function blessing(ordo: MassOrdo): Step[] {
  if (ordo.dismissal === 'benedicamus' || ordo.dismissal === 'requiescant') return []; // n. 508
  return part('blessing', [heading('blessing'), postureAt('blessing', ordo), words('blessing')]);
}

function lastGospel(ordo: MassOrdo): Step[] {
  if (ordo.lastGospel === 'none') return [];
  const opening = [
    heading('last-gospel'),
    postureAt('last-gospel', ordo),
    rubric('last-gospel'),
    greeting('last-gospel'),
  ];
  if (ordo.lastGospel === 'proper') return properPart('last-gospel', [...opening, ...properSteps(ordo, 'last-gospel')]);

  const isReadQuietly = ordo.form === 'sung'; // n. 513
  return part('last-gospel', [
    ...opening,
    words('last-gospel-title'),
    silent(words('in-principio'), isReadQuietly),
    posture('et-verbum-caro', 'genuflect'),
    silent(words('et-verbum-caro'), isReadQuietly),
    posture('et-habitavit', 'stand'),
    silent(words('et-habitavit'), isReadQuietly),
    words('last-gospel-response'),
  ]);
}

function leoninePrayers(ordo: MassOrdo): Step[] {
  if (ordo.form === 'sung') return [];
  return part('leonine-prayers', [
    heading('leonine-prayers'),
    postureAt('leonine-prayers', ordo),
    words('leonine-prayers'),
  ]);
}

/** From the dismissal until the priest leaves. */
export function conclusion(ordo: MassOrdo): Step[] {
  return [
    ...dismissal(ordo),
    ...part('placeat', [words('placeat')]),
    ...blessing(ordo),
    ...lastGospel(ordo),
    ...leoninePrayers(ordo),
    ...part('recession', [postureAt('recession', ordo), rubric('recession')]),
  ];
}

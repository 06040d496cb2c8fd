import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { postureAt } from './postures';
import { hasIncenseBeforeOffertory } from './preparation';
import { properSteps } from './propers';
import { greeting, heading, part, posture, properPart, rubric, sungByAll, words } from './steps';

function kyrie(ordo: MassOrdo): Step[] {
  return part('kyrie', [heading('kyrie'), postureAt('kyrie', ordo), rubric('kyrie', ordo.form), words('kyrie')]);
}

function gloria(ordo: MassOrdo): Step[] {
  if (!ordo.gloria) return [];
  return part('gloria', [
    heading('gloria'),
    postureAt('gloria', ordo),
    ordo.form === 'sung' && rubric('gloria'),
    sungByAll(words('gloria'), ordo, 'once-intoned'),
  ]);
}

function collect(ordo: MassOrdo): Step[] {
  return properPart('collect', [
    heading('collect'),
    postureAt('collect', ordo),
    rubric('collect'),
    greeting('collect'),
    ...properSteps(ordo, 'collect'),
  ]);
}

function epistle(ordo: MassOrdo): Step[] {
  return properPart('epistle', [heading('epistle'), postureAt('epistle', ordo), ...properSteps(ordo, 'epistle')]);
}

function mundaCor(ordo: MassOrdo): Step[] {
  return part('munda-cor', [
    heading('munda-cor'),
    hasIncenseBeforeOffertory(ordo) && !ordo.passion && words('gospel-incense'),
    words('munda-cor'),
    !ordo.requiem && words('iube-domine'),
  ]);
}

function gospel(ordo: MassOrdo): Step[] {
  // A Passion begins with no greeting, sign of the cross or incense.
  const announcement = ordo.passion
    ? []
    : [rubric('gospel', hasIncenseBeforeOffertory(ordo) ? 'incense' : 'plain'), greeting('gospel')];
  return properPart('gospel', [
    { ...heading(ordo.passion ? 'passion' : 'gospel'), id: 'gospel-heading' },
    postureAt('gospel', ordo),
    ...announcement,
    ...properSteps(ordo, 'gospel'),
  ]);
}

function creed(ordo: MassOrdo): Step[] {
  if (!ordo.creed) return [];
  const kneels = ordo.form === 'sung' && ordo.kneelAtIncarnatus; // n. 518
  return part('creed', [
    heading('creed'),
    postureAt('creed', ordo),
    rubric('creed', ordo.form),
    sungByAll(words('creed'), ordo, 'once-intoned'),
    posture('et-incarnatus', kneels ? 'kneel' : 'genuflect'),
    sungByAll(words('et-incarnatus'), ordo),
    posture('crucifixus', 'stand'),
    sungByAll(words('crucifixus'), ordo),
  ]);
}

/** From the Kyrie to the Creed. */
export function instruction(ordo: MassOrdo): Step[] {
  return [
    ...kyrie(ordo),
    ...properSteps(ordo, 'lessons'),
    ...gloria(ordo),
    ...collect(ordo),
    ...epistle(ordo),
    ...properSteps(ordo, 'chants'),
    ...mundaCor(ordo),
    ...gospel(ordo),
    ...part('sermon', [heading('sermon'), postureAt('sermon', ordo), rubric('sermon')]),
    ...creed(ordo),
  ];
}

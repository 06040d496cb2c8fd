import range from 'lodash/range';

import type { MassOrdo } from '../ordo/types';
import { postureStep, type Step } from '../text';
import type { MassPart } from './parts';
import { formulaStep, ownStep } from './propersKeys';

/** These prayers have no "Dóminus vobíscum", and in Whitsun week no "Flectámus génua" either. */
function prayerBeforeLesson(ordo: MassOrdo, lesson: number): Step[] {
  const id = `before-lesson-${lesson}`;
  // The first is the Collect of the day: the one that is said when the day is only commemorated.
  const [part, piece]: [MassPart, string] =
    lesson === 1 ? ['collect', 'collect'] : ['lessons', `lesson-${lesson - 1}-prayer`];
  return [
    formulaStep(part, `${id}-heading`, lesson === 1 ? 'first-prayer-heading' : 'prayer-heading'),
    postureStep(`${id}-posture`, part, ordo.paschal && ordo.form === 'low' ? 'kneel' : 'stand'),
    formulaStep(part, `${id}-oremus`, ordo.paschal ? 'oremus' : 'oremus-flectamus'),
    ownStep(ordo, part, piece, id),
    ownStep(ordo, part, `${piece}-conclusion`, `${id}-end`),
  ];
}

function lessonWithChant(ordo: MassOrdo, lesson: number): Step[] {
  const id = `lesson-${lesson}`;
  // The fifth, of the three young men in the furnace, runs straight on into their hymn.
  const response = lesson === 5 ? [] : [formulaStep('lessons', `${id}-response`, 'deo-gratias')];
  return [
    formulaStep('lessons', `${id}-heading`, ordo.lessons === 1 ? 'lesson-heading' : `${id}-heading`),
    postureStep(`${id}-posture`, 'lessons', 'sit'),
    ownStep(ordo, 'lessons', id),
    ...response,
    formulaStep('lessons', `${id}-chant-heading`, chantHeading(ordo, lesson)),
    ownStep(ordo, 'lessons', `${id}-chant`),
  ];
}

function chantHeading({ paschal }: MassOrdo, lesson: number): string {
  if (paschal) return 'lesson-alleluia-heading';
  return lesson === 5 ? 'lesson-hymn-heading' : 'lesson-gradual-heading';
}

/** What comes between the Kyrie and the Gloria or greeting on a day with lessons before the Epistle (nn. 467-468). */
export function lessonSteps(ordo: MassOrdo): Step[] {
  return range(1, ordo.lessons + 1).flatMap((lesson) => [
    ...(lesson === 2 ? [formulaStep('lessons', 'shorter-form', 'shorter-form')] : []),
    ...prayerBeforeLesson(ordo, lesson),
    ...lessonWithChant(ordo, lesson),
  ]);
}

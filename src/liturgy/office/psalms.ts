import type { Wording } from '../languages';
import type { Row } from '../text';

const THREE_YOUNG_MEN: Wording = {
  la: 'Cánticum trium puerórum',
  en: 'Canticle of the Three Young Men',
  es: 'Cántico de los tres jóvenes',
  pt: 'Cântico dos três jovens',
};

const CANTICLE_NAMES = {
  benedicite: THREE_YOUNG_MEN,
  'benedictus-es': THREE_YOUNG_MEN,
  benedictus: { la: 'Benedíctus', en: 'Benedictus', es: 'Benedictus', pt: 'Benedictus' },
  magnificat: { la: 'Magníficat', en: 'Magnificat', es: 'Magníficat', pt: 'Magnificat' },
  'nunc-dimittis': { la: 'Nunc dimíttis', en: 'Nunc dimittis', es: 'Nunc dimittis', pt: 'Nunc dimittis' },
} satisfies Record<string, Wording>;

export type Canticle = keyof typeof CANTICLE_NAMES;

/** A psalm by its Vulgate number, or a canticle, which is said in the same way. */
export type Psalm = number | Canticle;

export function headingOf(psalm: Psalm): Row {
  const name =
    typeof psalm === 'number'
      ? { la: `Psalmus ${psalm}`, en: `Psalm ${psalm}`, es: `Salmo ${psalm}`, pt: `Salmo ${psalm}` }
      : CANTICLE_NAMES[psalm];
  return { id: 'heading', style: 'heading', ...name };
}

export const FESTAL_LAUDS: readonly Psalm[] = [92, 99, 62, 'benedicite', 148];
export const PENITENTIAL_LAUDS: readonly Psalm[] = [50, 117, 62, 'benedictus-es', 148];

const SUNDAY_VESPERS: readonly Psalm[] = [109, 110, 111, 112, 113];
export const VESPERS_OF_OUR_LADY: readonly Psalm[] = [109, 112, 121, 126, 147];
const CHRISTMAS_VESPERS: readonly Psalm[] = [109, 110, 111, 129, 131];
const vespersEndingWith = (last: Psalm): readonly Psalm[] => [109, 110, 111, 112, last];

/** The second Vespers of each feast that can fall on a Sunday and has other psalms than Sunday's. */
const SECOND_VESPERS: Record<string, readonly Psalm[]> = {
  'immaculate-conception': VESPERS_OF_OUR_LADY,
  christmas: CHRISTMAS_VESPERS,
  'sunday-after-christmas': CHRISTMAS_VESPERS,
  'octave-day-of-christmas': VESPERS_OF_OUR_LADY,
  'holy-name': vespersEndingWith(115),
  'holy-family': VESPERS_OF_OUR_LADY,
  purification: VESPERS_OF_OUR_LADY,
  'joseph-the-worker': vespersEndingWith(116),
  'john-the-baptist': vespersEndingWith(116),
  'peter-and-paul': [109, 112, 115, 125, 138],
  'precious-blood': vespersEndingWith(147),
  transfiguration: vespersEndingWith(116),
  assumption: VESPERS_OF_OUR_LADY,
  'holy-cross': vespersEndingWith(116),
  michael: vespersEndingWith(137),
  'christ-the-king': vespersEndingWith(116),
  'all-saints': vespersEndingWith(115),
  'dedication-of-the-lateran': vespersEndingWith(147),
};

export const psalmsOfSecondVespers = (day: string): readonly Psalm[] => SECOND_VESPERS[day] ?? SUNDAY_VESPERS;

/** A feast's first Vespers end with Psalm 116, unless it has the psalms of Our Lady. */
export function psalmsOfFirstVespers(feast: string): readonly Psalm[] {
  return SECOND_VESPERS[feast] === VESPERS_OF_OUR_LADY ? VESPERS_OF_OUR_LADY : vespersEndingWith(116);
}

import compact from 'lodash/compact';

import type { Row, Step } from '../text';
import { headingOf, type Psalm } from './psalms';
import type { Tide } from './tide';

/** The words of a step that has yet to be given its place. */
export type Words = { proper?: boolean } & ({ passage: string } | { rows: readonly Row[] });

/** A passage of content/book/passages/hours, which is the same in every office. */
export const formula = (name: string): Words => ({ passage: `hours/${name}` });

/** Names the pieces of one hour of one office, such as `chapter` or `antiphon-2`. */
export type Pieces = (piece: string) => Words;

export function piecesOf(office: string, hour: string, tide: Tide, proper = false): Pieces {
  return (piece) => {
    const dropsAlleluia = tide === 'penitential' && piece.includes('antiphon');
    return { passage: `hours/${office}/${hour}/${piece}${dropsAlleluia ? '/without-alleluia' : ''}`, proper };
  };
}

/** Places words in a part, in order, each under its own name. What is not said today is written `condition && words`. */
export function part(name: string, steps: Record<string, Words | false | undefined>): Step[] {
  return compact(Object.entries(steps).map(([id, words]) => words && { ...words, id: `${name}-${id}`, part: name }));
}

export function opening(tide: Tide, firstVersicle?: string): Step[] {
  return part('opening', {
    versicle: firstVersicle !== undefined && formula(firstVersicle),
    'deus-in-adiutorium': formula('deus-in-adiutorium'),
    acclamation: formula(tide === 'penitential' ? 'laus-tibi' : 'alleluia'),
  });
}

/** The Benedicite has a doxology of its own in place of the Gloria Patri. */
export function psalm(name: Psalm, antiphonBefore?: Words, antiphonAfter?: Words): Step[] {
  return part(typeof name === 'number' ? `psalm-${name}` : name, {
    heading: { rows: [headingOf(name)] },
    antiphon: antiphonBefore,
    verses: { passage: `hours/psalm/${name}` },
    'gloria-patri': name !== 'benedicite' && formula('gloria-patri'),
    'antiphon-repeated': antiphonAfter,
  });
}

/** An antiphon is said whole both before and after its psalm (n. 191). */
export const withAntiphon = (name: Psalm, antiphon: Words): Step[] => psalm(name, antiphon, antiphon);

export function eachWithItsAntiphon(psalms: readonly Psalm[], pieces: Pieces, firstAntiphon = 1): Step[] {
  return psalms.flatMap((name, index) => withAntiphon(name, pieces(`antiphon-${firstAntiphon + index}`)));
}

export function underOneAntiphon(psalms: readonly Psalm[], before?: Words, after = before): Step[] {
  return psalms.flatMap((name, index) =>
    psalm(name, index === 0 ? before : undefined, index === psalms.length - 1 ? after : undefined),
  );
}

export function chapter(words: Words): Step[] {
  return part('chapter', { heading: formula('chapter-heading'), words, response: formula('deo-gratias') });
}

export const hymn = (stanzas: Words): Step[] => part('hymn', { heading: formula('hymn-heading'), stanzas });

export const versicle = (words: Words): Step[] => part('versicle', { words });

/** Those who pray alone, and all lay people, say "Dómine, exáudi" in place of "Dóminus vobíscum". */
export function collect(prayer: Words, conclusion?: Words): Step[] {
  return part('collect', {
    heading: formula('collect-heading'),
    greeting: formula('domine-exaudi'),
    oremus: { passage: 'common/oremus' },
    prayer,
    conclusion,
  });
}

export function conclusion({ dismissal = 'benedicamus', lastWords = 'fidelium-animae' } = {}): Step[] {
  return part('conclusion', {
    heading: formula('conclusion-heading'),
    greeting: formula('domine-exaudi'),
    dismissal: formula(dismissal),
    'last-words': formula(lastWords),
  });
}

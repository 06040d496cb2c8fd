import range from 'lodash/range';

import type { Row } from '../../src/liturgy/text';
import { antiphon, introit, introitRepeated } from './antiphons';
import { alleluia, gradual, lessonChant, paschalAlleluia, tract } from './chants';
import type { Formulary } from './formulary';
import { hymnInTheFurnace, sequence } from './hymns';
import { conclusion, prayer } from './prayers';
import { reading } from './readings';

type Pieces = Record<string, (formulary: Formulary) => Row[]>;

const prayerPieces = (piece: string, section: string): Pieces => ({
  [piece]: (formulary) => prayer(formulary, section),
  [`${piece}-conclusion`]: (formulary) => conclusion(formulary, section),
});

const lessonPieces = (lesson: number): Pieces => ({
  [`lesson-${lesson}`]: (formulary) => reading(formulary, `LectioL${lesson}`),
  [`lesson-${lesson}-chant`]: (formulary) =>
    lesson === 5 && formulary.tide !== 'paschal' ? hymnInTheFurnace(formulary) : lessonChant(formulary, lesson),
  ...prayerPieces(`lesson-${lesson}-prayer`, `OratioL${lesson}`),
});

/** How to make each piece of a formulary, by the name that it has in a passage's key. */
export const PIECES: Pieces = {
  introit,
  'introit-repeated': introitRepeated,
  ...prayerPieces('collect', 'Oratio'),
  ...Object.fromEntries(range(1, 6).flatMap((lesson) => Object.entries(lessonPieces(lesson)))),
  epistle: (formulary) => reading(formulary, 'Lectio'),
  gradual,
  alleluia,
  'paschal-alleluia': paschalAlleluia,
  tract,
  sequence,
  gospel: (formulary) => reading(formulary, 'Evangelium'),
  offertory: (formulary) => antiphon(formulary, 'Offertorium'),
  ...prayerPieces('secret', 'Secreta'),
  communion: (formulary) => antiphon(formulary, 'Communio'),
  ...prayerPieces('postcommunion', 'Postcommunio'),
  ...prayerPieces('prayer-over-people', 'Super populum'),
};

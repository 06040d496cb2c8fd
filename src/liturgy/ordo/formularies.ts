import type { CelebrationId } from '../calendar/ids';
import type { ForOnePerson } from './masses/requiems';
import type { VotiveId } from './masses/votiveTable';
import type { Communicantes, OptionalPreface, Preface, Rite } from './types';

/** Whose Propers a Mass can ask for. */
export type FormularyId =
  | CelebrationId
  | `christmas-${'midnight' | 'dawn'}`
  | `all-souls-${'second' | 'third'}`
  | VotiveId
  | 'nuptial'
  | 'rogation'
  | 'requiem'
  | ForOnePerson
  | `${ForOnePerson}-of-a-woman`
  | 'anastasia'
  | 'peter-with-paul'
  | 'paul-with-peter'
  | 'propagation-of-the-faith';

type Chant = 'gradual' | 'tract' | 'paschal-alleluia';

/** What the Missal prints with a formulary, beyond the nine Propers. */
interface Features {
  /** Those of Our Lady, the apostles and the dead follow from whose Mass it is, and need no row. */
  preface?: Preface;
  /** One that the priest may take instead, by the decree Quo magis of 2020. */
  optionalPreface?: OptionalPreface;
  sequence?: true;
  passion?: true;
  /** Before the Epistle (nn. 467-468). */
  lessons?: 1 | 5;
  /** Its Graduals follow the earlier lessons, so only a Tract follows the Epistle. */
  tractAlone?: true;
  /** Said on the day alone: not by a feria that repeats its Mass, nor in a votive Mass. */
  communicantes?: Communicantes;
  /** A feast of the Incarnation (n. 518). */
  incarnation?: true;
  /** It has the Gloria even as a IV class votive Mass (n. 389a). */
  ofAngels?: true;
  /** A Mass that can be said on any day has the chants of every season, but for these. */
  lacks?: readonly Chant[];
  rite?: Rite;
}

const FORMULARIES: Partial<Record<FormularyId, Features>> = {
  'advent-ember-wednesday': { lessons: 1 },
  'advent-ember-saturday': { lessons: 5, tractAlone: true },
  'christmas-midnight': { communicantes: 'christmas-night', incarnation: true },
  'christmas-dawn': { incarnation: true },
  christmas: { incarnation: true },
  epiphany: { preface: 'epiphany', communicantes: 'epiphany', lacks: ['tract', 'paschal-alleluia'] }, // n. 485a
  'baptism-of-the-lord': { preface: 'epiphany', lacks: ['tract', 'paschal-alleluia'] },
  purification: { preface: 'nativity', rite: 'candles', lacks: ['paschal-alleluia'] }, // n. 484a

  'ash-wednesday': { rite: 'ashes' },
  'lent-ember-wednesday': { lessons: 1, tractAlone: true },
  'lent-ember-saturday': { lessons: 5, tractAlone: true },
  'lent-4-wednesday': { lessons: 1 },
  'palm-sunday': { passion: true, rite: 'palms' },
  'holy-week-tuesday': { passion: true },
  'holy-week-wednesday': { lessons: 1, tractAlone: true, passion: true },
  'holy-thursday': { rite: 'holy-thursday' },
  'good-friday': { passion: true, rite: 'good-friday' },
  'holy-saturday': { preface: 'easter-night', communicantes: 'easter-night', rite: 'easter-vigil' }, // n. 489a

  easter: { sequence: true },
  'easter-monday': { sequence: true },
  'easter-tuesday': { sequence: true },
  'easter-wednesday': { sequence: true },
  'easter-thursday': { sequence: true },
  'easter-friday': { sequence: true },
  'easter-saturday': { sequence: true },
  ascension: { preface: 'ascension', communicantes: 'ascension', lacks: ['gradual', 'tract'] }, // n. 490a
  'vigil-of-pentecost': { communicantes: 'pentecost' },
  pentecost: { sequence: true },
  'pentecost-monday': { sequence: true },
  'pentecost-tuesday': { sequence: true },
  'pentecost-ember-wednesday': { lessons: 1, sequence: true },
  'pentecost-thursday': { sequence: true },
  'pentecost-ember-friday': { sequence: true },
  'pentecost-ember-saturday': { lessons: 5, tractAlone: true, sequence: true },

  trinity: { preface: 'trinity' }, // n. 494a
  'corpus-christi': { optionalPreface: 'blessed-sacrament', sequence: true },
  'sacred-heart': { preface: 'sacred-heart' }, // n. 491
  'eucharistic-heart': { preface: 'sacred-heart', lacks: ['tract', 'paschal-alleluia'] },
  transfiguration: { lacks: ['tract', 'paschal-alleluia'] },
  'precious-blood': { preface: 'cross' }, // n. 487a
  'finding-of-the-cross': { preface: 'cross' },
  'holy-cross': { preface: 'cross' },
  'september-ember-wednesday': { lessons: 1 },
  'september-ember-saturday': { lessons: 5, tractAlone: true },
  'christ-the-king': { preface: 'christ-the-king' }, // n. 492
  'dedication-of-the-lateran': { optionalPreface: 'dedication' },
  'basilicas-of-peter-and-paul': { optionalPreface: 'dedication' },

  'immaculate-conception': { preface: 'mary-immaculate-conception' }, // n. 495
  'our-lady-of-lourdes': { preface: 'mary-immaculate-conception' },
  'birth-of-mary': { preface: 'mary-nativity' },
  'presentation-of-mary': { preface: 'mary-presentation' },
  annunciation: { preface: 'mary-annunciation', incarnation: true },
  visitation: { preface: 'mary-visitation' },
  assumption: { preface: 'mary-assumption', lacks: ['tract', 'paschal-alleluia'] },
  'seven-sorrows': { preface: 'mary-transfixion', sequence: true },
  'seven-sorrows-in-passiontide': { preface: 'mary-transfixion', sequence: true },
  'our-lady-of-mount-carmel': { preface: 'mary-commemoration' },
  'our-lady-in-advent': { preface: 'mary-veneration', lacks: ['tract', 'paschal-alleluia'] },
  'our-lady-after-christmas': { preface: 'mary-veneration' },
  'our-lady-after-candlemas': { preface: 'mary-veneration' },
  'our-lady-in-paschaltide': { preface: 'mary-veneration' },
  'our-lady-after-trinity': { preface: 'mary-veneration' },

  joseph: { preface: 'joseph-feast' }, // n. 496
  'joseph-the-worker': { preface: 'joseph-solemnity' },
  michael: { ofAngels: true },
  gabriel: { ofAngels: true },
  raphael: { ofAngels: true },
  'guardian-angels': { ofAngels: true },
  'all-saints': { optionalPreface: 'all-saints', lacks: ['tract', 'paschal-alleluia'] },
  'rose-of-lima-patroness': { optionalPreface: 'all-saints' },

  'votive-trinity': { preface: 'trinity' },
  'votive-angels': { ofAngels: true },
  'votive-joseph': { preface: 'joseph-veneration' },
  'votive-holy-ghost': { preface: 'holy-spirit-votive' }, // n. 493a
  'for-electing-a-pope': { preface: 'holy-spirit-votive' },
  'votive-blessed-sacrament': { optionalPreface: 'blessed-sacrament' },
  'votive-high-priest': { optionalPreface: 'blessed-sacrament' },
  'votive-cross': { preface: 'cross' },
  'votive-passion': { preface: 'cross' },
};

export const featuresOf = ({ id }: { id: FormularyId }): Features => FORMULARIES[id] ?? {};

export const lacks = (of: { id: FormularyId }, chant: Chant): boolean => featuresOf(of).lacks?.includes(chant) ?? false;

import { MARIAN_ANTIPHONS } from './antiphons';
import type { CivilDate } from './dates';
import { ANGELUS_FORMS } from './devotions/angelus';
import { TIMES_AROUND_MASS } from './devotions/aroundMass';
import { CONFESSION_PARTS } from './devotions/confession';
import { CONSECRATION_FORMS } from './devotions/marian';
import { pagesOfRosary } from './devotions/rosary';
import { STATIONS } from './devotions/stations';
import { CANONICAL_HOURS } from './hours';
import { SUNDAY_HOURS } from './office/sundayOffice';
import { EUCHARISTIC_PRAYERS } from './ordinary-form/eucharisticPrayers';
import { MYSTERY_SETS } from './rosary';
import type { TextFields, TextKind, TextRef } from './textRef';

type PrayerKind = Exclude<TextKind, 'latin-mass'>;

/** Every text but the 1962 Masses, in each of its forms and pages. Search ranks equal hits in this order. */
export function everyPrayerOn(date: CivilDate): TextRef[] {
  const forms: { [Kind in PrayerKind]: TextFields<Kind>[] } = {
    'marian-antiphon': MARIAN_ANTIPHONS.map((antiphon) => ({ date, antiphon })),
    mysteries: MYSTERY_SETS.flatMap((set) => pagesOfRosary(set).map((page) => ({ set, page }))),
    angelus: ANGELUS_FORMS.map((form) => ({ form })),
    litany: [{}],
    fatima: [{}],
    consecration: CONSECRATION_FORMS.map((form) => ({ form })),
    'around-mass': TIMES_AROUND_MASS.map((time) => ({ time })),
    benediction: [{}],
    'confession-part': CONFESSION_PARTS.map((part) => ({ part })),
    stations: STATIONS.map((station) => ({ station })),
    'order-of-mass': EUCHARISTIC_PRAYERS.map((prayer) => ({ prayer })),
    'sunday-office': SUNDAY_HOURS.map((hour) => ({ date, hour })),
    'little-office': CANONICAL_HOURS.map((hour) => ({ date, hour })),
  };
  return Object.entries(forms).flatMap(([kind, all]) => all.map((fields) => ({ kind, ...fields }) as TextRef));
}

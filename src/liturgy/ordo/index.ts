import { dayOf } from '../calendar';
import type { CalendarId } from '../calendar/calendars';
import type { CivilDate } from '../dates';
import { featuresOf } from './formularies';
import { formularyOf, prayersOf, type Mass } from './mass';
import { allowedMasses, massNamed } from './masses';
import { noteOf } from './note';
import { isOfLentenFeria, isOfPassiontide, isPaschal, isPenitential, isRequiem } from './occasion';
import { withOptions } from './options';
import {
  communicantesOf,
  dismissalOf,
  hancIgiturOf,
  hasCreed,
  hasGloria,
  kneelsAtIncarnatus,
  lastGospelOf,
  sprinklingOf,
} from './ordinary';
import { commemorationsOf, joinedPrayersOf } from './prayers';
import { prefaceOf } from './preface';
import { chantsOf, hasPassion, hasSequence, lessonsOf } from './readings';
import type { MassChoice, MassForm, MassOptions, MassOrdo } from './types';

export { nightMassAt } from './nightMass';

/** The Masses that the rubrics allow on a date without special leave. One of them is always `day`, the default. */
export function massesOn(date: CivilDate, calendar?: CalendarId): MassChoice[] {
  return allowedMasses(dayOf(date, calendar)).map(({ choice }) => choice);
}

/** Whether `ordoOf` has such a Mass. Only a form of the day's Mass, such as `shorter-form`, depends on the date. */
export function canOpenMass(date: CivilDate, id: string, calendar?: CalendarId): boolean {
  return massNamed(dayOf(date, calendar), id) !== undefined;
}

/** Any Mass fitted to any date, whether or not `massesOn` lists it. */
export function ordoOf(date: CivilDate, id: string, form: MassForm, options: MassOptions = {}): MassOrdo {
  const mass = massNamed(dayOf(date, options.calendar), id);
  if (!mass) throw new RangeError(`There is no Mass "${id}" on ${date}`);
  return ordoOfMass(mass, form, options);
}

export function ordoOfMass(usual: Mass, form: MassForm, answers: MassOptions = {}): MassOrdo {
  const { mass, options } = withOptions(usual, answers);
  return {
    calendar: mass.day.calendar,
    date: mass.day.date,
    choice: mass.choice,
    form,
    title: mass.of.name,
    kind: mass.kind,
    rank: mass.rank,
    colour: mass.of.colour,
    firstColour: mass.rite === featuresOf(mass.of).rite ? mass.of.firstColour : undefined,
    note: noteOf(mass),
    rite: mass.rite,
    options,

    formulary: formularyOf(mass.of),
    prayers: prayersOf(mass),
    joined: joinedPrayersOf(mass),
    commemorations: commemorationsOf(mass, form),
    lessons: lessonsOf(mass),
    chants: chantsOf(mass),
    sequence: hasSequence(mass),
    passion: hasPassion(mass),
    prayerOverPeople: isOfLentenFeria(mass), // n. 506

    paschal: isPaschal(mass),
    passiontide: isOfPassiontide(mass),
    requiem: isRequiem(mass),
    penitential: isPenitential(mass),

    sprinkling: sprinklingOf(mass, form),
    gloria: hasGloria(mass),
    creed: hasCreed(mass),
    kneelAtIncarnatus: kneelsAtIncarnatus(mass),
    preface: prefaceOf(mass),
    communicantes: communicantesOf(mass),
    hancIgitur: hancIgiturOf(mass),
    dismissal: dismissalOf(mass),
    lastGospel: lastGospelOf(mass),
  };
}

import { dayOf } from '../calendar';
import type { CalendarId } from '../calendar/calendars';
import type { CivilDate } from '../dates';
import { formularyOf, type Mass } from './mass';
import { massesOf } from './masses';
import { noteOf } from './note';
import { isOfLentenFeria, isOfPassiontide, isPaschal, isPenitential, isRequiem } from './occasion';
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

/** The Masses that may be said on a date, in the order shown. One of them is always `day`, the default. */
export function massesOn(date: CivilDate, calendar?: CalendarId): MassChoice[] {
  return massesOf(dayOf(date, calendar)).map(({ choice }) => choice);
}

function chosenMass(date: CivilDate, choiceId: string, calendar?: CalendarId): Mass {
  const masses = massesOf(dayOf(date, calendar));
  const mass = masses.find(({ choice }) => choice.id === choiceId);
  if (mass) return mass;
  const offered = masses.map(({ choice }) => choice.id).join(', ');
  throw new RangeError(`The Mass "${choiceId}" is not said on ${date}. On offer: ${offered}`);
}

export function ordoOf(date: CivilDate, choiceId: string, form: MassForm, options: MassOptions = {}): MassOrdo {
  const mass = chosenMass(date, choiceId, options.calendar);
  return {
    date,
    choice: mass.choice,
    form,
    title: mass.of.name,
    kind: mass.kind,
    rank: mass.rank,
    colour: mass.of.colour,
    firstColour: mass.rite && mass.of.firstColour,
    note: noteOf(mass),
    rite: mass.rite,

    formulary: formularyOf(mass.of),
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

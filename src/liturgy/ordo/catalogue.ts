import uniq from 'lodash/uniq';

import type { CalendarId } from '../calendar/calendars';
import { everyCelebration } from '../calendar/everyCelebration';
import type { CelebrationId } from '../calendar/ids';
import { OUR_LADY_IDS } from '../calendar/saints/ourLadyOnSaturday';
import type { Celebration, Colour } from '../calendar/types';
import type { Wording } from '../languages';
import type { FormularyId } from './formularies';
import { OCCASIONS } from './masses/occasions';
import { nameOfSibling, SIBLINGS } from './masses/ofTheDay';
import { FOR_ONE_PERSON, REQUIEMS } from './masses/requiems';
import { BORROWED, VOTIVES } from './masses/votiveTable';

export interface NamedMass {
  id: string;
  title: Wording;
  colour: Colour;
  /** Whose Mass it is, for `nextDateOf`. A votive or ritual Mass has no date. */
  celebration?: CelebrationId;
}

/** Its days share one Mass, but each has a name of its own. */
const CHRISTMAS_OCTAVE: Wording = {
  la: 'Infra Octavam Nativitatis',
  en: 'Days in the Octave of Christmas',
  es: 'Días de la Octava de Navidad',
  pt: 'Dias da Oitava do Natal',
};

function massesOfCelebration({ id, name, colour }: Celebration): NamedMass[] {
  const siblings = SIBLINGS.filter(({ of }) => of === id);
  const title = id === 'christmas-octave' ? CHRISTMAS_OCTAVE : name;
  return [{ id, title }, ...siblings.map((each) => ({ id: each.id, title: nameOfSibling(name, each) }))].map(
    (mass) => ({ ...mass, colour, celebration: id }),
  );
}

/** Every Mass that opens by its id on any date, other nations' feasts among them. */
export function namedMasses(calendar: CalendarId): NamedMass[] {
  return [
    ...VOTIVES.map(({ id, name, colour }) => ({ id, title: name, colour })),
    ...Object.entries(OCCASIONS).map(([id, { name, colour }]) => ({ id, title: name, colour })),
    ...Object.entries(REQUIEMS).map(([id, title]): NamedMass => ({ id, title, colour: 'black' })),
    ...everyCelebration(calendar).flatMap(massesOfCelebration),
  ];
}

/** The formularies of which only a Collect, Secret and Postcommunion are ever asked. */
export const PRAYERS_ONLY: readonly FormularyId[] = [
  'anastasia',
  'greater-litanies',
  'peter-with-paul',
  'paul-with-peter',
  'for-the-grace-of-the-holy-ghost',
  'in-thanksgiving',
  'third-day',
  'seventh-day',
  'thirtieth-day',
  ...FOR_ONE_PERSON.map((id) => `${id}-of-a-woman` as const),
];

/** Every formulary that some Mass can name, and so the content must hold. */
export function formularyIds(): FormularyId[] {
  return uniq<FormularyId>([
    ...everyCelebration('universal').map(({ id }) => id),
    ...SIBLINGS.map(({ formulary }) => formulary),
    ...VOTIVES.flatMap(({ id }) => (id === 'votive-our-lady' ? OUR_LADY_IDS : (BORROWED[id] ?? id))),
    ...Object.values(OCCASIONS).map(({ id }) => id),
    'requiem',
    ...FOR_ONE_PERSON,
    ...PRAYERS_ONLY,
  ]);
}

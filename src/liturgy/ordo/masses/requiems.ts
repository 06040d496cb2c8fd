import { dayOf } from '../../calendar';
import { DEFINITIONS } from '../../calendar/definitions';
import { byPrecedence } from '../../calendar/precedence';
import type { LiturgicalDay, Rank } from '../../calendar/types';
import { SUNDAY } from '../../calendar/weekdays';
import { addDays, civilDate, partsOf } from '../../dates';
import { choiceOf, type Mass, type Subject } from '../mass';
import type { Reason } from '../reasons';
import { admits } from './instead';
import { solemnisedOn, sundayOf } from './solemnities';

/** The formularies whose prayers name one person. Each is for a man, and has a twin for a woman. */
export const FOR_ONE_PERSON = ['funeral', 'third-day', 'seventh-day', 'thirtieth-day', 'anniversary'] as const;
export type ForOnePerson = (typeof FOR_ONE_PERSON)[number];

// prettier-ignore
export const REQUIEMS = {
  funeral: { la: 'Missa exsequialis', en: 'Funeral Mass', es: 'Misa de exequias', pt: 'Missa de exéquias' },
  'day-of-death': { la: 'Missa pro die obitus', en: 'Requiem on the day of death', es: 'Misa del día de la muerte', pt: 'Missa do dia do falecimento' },
  'third-day': { la: 'Missa in die III ab obitu', en: 'Requiem on the third day', es: 'Misa de difuntos del tercer día', pt: 'Missa de terceiro dia' },
  'seventh-day': { la: 'Missa in die VII ab obitu', en: 'Requiem on the seventh day', es: 'Misa de difuntos del séptimo día', pt: 'Missa de sétimo dia' },
  'thirtieth-day': { la: 'Missa in die XXX ab obitu', en: 'Requiem on the thirtieth day', es: 'Misa de difuntos del trigésimo día', pt: 'Missa de trigésimo dia' },
  anniversary: { la: 'Missa in anniversario defunctorum', en: 'Anniversary Requiem', es: 'Misa de aniversario de difuntos', pt: 'Missa de aniversário de falecimento' },
  requiem: { la: 'Missa cotidiana defunctorum', en: 'Daily Mass for the Dead', es: 'Misa cotidiana de difuntos', pt: 'Missa cotidiana de defuntos' },
};

/** It commemorates nothing of the day (n. 391). All but two are said as on the day of death (nn. 395-397). */
function requiem(day: LiturgicalDay, id: keyof typeof REQUIEMS, rank: Rank, reason: Reason | undefined): Mass {
  const formulary = id === 'requiem' || id === 'anniversary' ? id : 'funeral';
  const of: Subject = { id: formulary, name: REQUIEMS[id], kind: 'dead', colour: 'black' };
  return { day, choice: { ...choiceOf(of), id }, kind: 'requiem', rank, of, commemorations: [], reason };
}

const leaveUnless = (isAllowed: boolean): Reason | undefined => (isAllowed ? undefined : 'leave');

/** nn. 406-407. */
function barsFunerals(day: LiturgicalDay): boolean {
  const { calendar, celebration, movedFrom, movedAway } = day;
  const { solemnities, holyDays } = DEFINITIONS[calendar];

  // Where every church keeps a feast on Sunday, the ban moves there from the feast.
  for (const solemnity of solemnities.filter(({ required }) => required)) {
    if (solemnisedOn(day, solemnity)) return true;
    if (celebration.id === solemnity.feast) return !solemnisedOn(dayOf(sundayOf(solemnity, day), calendar), solemnity);
  }
  if (byPrecedence(celebration, { precedence: 'sunday-1' }) <= 0) return true;
  // The ban stays on a holy day's own date when its feast is moved.
  return !movedFrom && holyDays.includes((movedAway?.feast ?? celebration).id);
}

function funeral(day: LiturgicalDay): Mass {
  const mass: Mass = { ...requiem(day, 'funeral', 1, leaveUnless(!barsFunerals(day))), rite: 'funeral' };
  // On All Souls it is that day's first Mass, with the funeral's prayers (n. 408).
  const isAllSouls = day.celebration.id === 'all-souls';
  return isAllSouls ? { ...mass, of: { ...mass.of, id: 'all-souls' }, prayers: 'funeral' } : mass;
}

/** n. 422. */
function isInEightDaysFromAllSouls({ date, calendar }: LiturgicalDay): boolean {
  const itsDate = civilDate(partsOf(date).year, 11, 2);
  const allSouls = dayOf(itsDate, calendar).movedAway?.to ?? itsDate;
  return date >= allSouls && date < addDays(allSouls, 8);
}

function daily(day: LiturgicalDay): Mass {
  if (admits(day, 3) && isInEightDaysFromAllSouls(day)) return requiem(day, 'requiem', 3, 'all-souls');
  // Otherwise it needs a IV class feria outside Christmastide (nn. 72, 423).
  const isFree = day.celebration.precedence === 'feria-4' && day.season !== 'christmas' && day.season !== 'epiphany';
  return requiem(day, 'requiem', 4, isFree ? 'free-day' : 'leave');
}

export function requiemMasses(day: LiturgicalDay): Mass[] {
  const asThirdClass = leaveUnless(admits(day, 3));
  const laterDays = ['third-day', 'seventh-day', 'thirtieth-day'] as const;
  return [
    funeral(day),
    requiem(day, 'day-of-death', 2, leaveUnless(admits(day, 2) && day.weekday !== SUNDAY)), // n. 411
    ...laterDays.map((id) => ({ ...requiem(day, id, 3, asThirdClass), prayers: id })),
    requiem(day, 'anniversary', 3, asThirdClass),
    daily(day),
  ];
}

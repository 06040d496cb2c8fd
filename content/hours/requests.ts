import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { dayOf } from '../../src/liturgy/calendar';
import type { LiturgicalDay } from '../../src/liturgy/calendar/types';
import { SUNDAY } from '../../src/liturgy/calendar/weekdays';
import { partsOf } from '../../src/liturgy/dates';
import { CANONICAL_HOURS } from '../../src/liturgy/hours';
import { outlineOfLittleOffice } from '../../src/liturgy/office/littleOffice';
import { feastBegunOn, outlineOfSundayHour, SUNDAY_HOURS } from '../../src/liturgy/office/sundayOffice';
import { datesOfEveryKindOfYear } from '../propers/requests';

function kindOfSunday(sunday: LiturgicalDay): string {
  const { month, day } = partsOf(sunday.date);
  const inTheEvening = feastBegunOn(sunday)?.celebration;
  return [sunday.celebration.id, inTheEvening?.id, sunday.season, month, month === 12 && day].join();
}

function kindOfDay({ season, date, weekday, celebration }: LiturgicalDay): string {
  return [season, partsOf(date).month, weekday, celebration.kind === 'mary' && celebration.id].join();
}

/** The key of every passage that some hour asks for. Days of one kind ask for the same, so one of each shows all. */
export function requestedKeys(): string[] {
  const days = datesOfEveryKindOfYear().map((date) => dayOf(date));
  const sundays = days.filter(({ weekday }) => weekday === SUNDAY);
  const steps = [
    ...uniqBy(sundays, kindOfSunday).flatMap(({ date }) => SUNDAY_HOURS.map((hour) => outlineOfSundayHour(date, hour))),
    ...uniqBy(days, kindOfDay).flatMap(({ date }) => CANONICAL_HOURS.map((hour) => outlineOfLittleOffice(date, hour))),
  ].flat();
  return uniq(steps.flatMap((step) => ('passage' in step ? step.passage : [])));
}

import { getLocales } from 'expo-localization';

import { CALENDARS, type CalendarId } from '../liturgy/calendar/calendars';

/** The calendar of the phone's region, whatever its language. A nation's id is its country code. */
export function deviceCalendar(): CalendarId {
  const region = getLocales()[0].regionCode?.toLowerCase();
  return CALENDARS.find((calendar) => calendar === region) ?? 'universal';
}

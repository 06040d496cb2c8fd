/** The general Roman calendar, and those of the United States, Brazil and Mexico. */
export const CALENDARS = ['universal', 'us', 'br', 'mx'] as const;

export type CalendarId = (typeof CALENDARS)[number];

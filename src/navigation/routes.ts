import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CivilDate } from '../liturgy/dates';
import type { Place } from '../services/storage/places';

/** Each is one route of the stack, and one tile of Home. */
export const SECTIONS = ['mass', 'latin-mass', 'rosary', 'confession', 'stations', 'hours', 'marian'] as const;
export type Section = (typeof SECTIONS)[number];

export interface SectionParams {
  /** Which of the section's texts, such as `['little-office', 'vespers']`. Without it, the section's first screen. */
  path?: readonly string[];
  /** Where a bookmark points. */
  place?: Place;
}

export type TabRoutes = Record<'home' | 'bookmarks' | 'settings', undefined>;

export type StackRoutes = Record<Section, SectionParams | undefined> & {
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  'day-picker': { date: CivilDate };
  sources: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by merging.
    interface RootParamList extends StackRoutes {}
  }
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CivilDate } from './liturgy/dates';
import type { Place } from './liturgy/place';
import type { TextFields, TextKind } from './liturgy/textRef';

/** Each kind of text is a route, and takes any fields of its reference. Its screen fills in the rest. */
export type TextParams<Kind extends TextKind> = Partial<TextFields<Kind>> & {
  /** Where to open, whatever place the sitting has. */
  place?: Place;
};

/** The texts that cannot be opened without saying which. */
interface NeededFields {
  'sunday-office': Pick<TextFields<'sunday-office'>, 'hour'>;
  'confession-part': TextFields<'confession-part'>;
}

type TextRoutes = {
  [Kind in TextKind]: Kind extends keyof NeededFields
    ? TextParams<Kind> & NeededFields[Kind]
    : TextParams<Kind> | undefined;
};

export const LEGAL_PAGES = ['privacy', 'terms'] as const;

export type TabRoutes = Record<'home' | 'bookmarks' | 'settings', undefined>;

export type StackRoutes = TextRoutes & {
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  'ordinary-form': undefined;
  rosary: undefined;
  confession: undefined;
  /** The `summary` has only what was ticked or noted. */
  examination: { summary: boolean } | undefined;
  hours: undefined;
  marian: undefined;
  'day-picker': { date: CivilDate };
  search: undefined;
  sources: undefined;
  legal: { page: (typeof LEGAL_PAGES)[number] };
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by merging.
    interface RootParamList extends StackRoutes {}
  }
}

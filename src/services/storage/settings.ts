import * as v from 'valibot';

import { CALENDARS } from '../../liturgy/calendar/calendars';
import { LANGUAGES } from '../../liturgy/languages';
import { MASS_FORMS } from '../../liturgy/ordo/types';
import { EUCHARISTIC_PRAYERS } from '../../liturgy/ordinary-form/eucharisticPrayers';
import { recordStore } from './recordStore';

export const DISPLAY_MODES = ['side', 'native', 'latin'] as const;
export type DisplayMode = (typeof DISPLAY_MODES)[number];
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const FONT_STEPS = [0, 1, 2, 3] as const;

const AllSettings = v.strictObject({
  language: v.picklist(LANGUAGES),
  calendar: v.picklist(CALENDARS),
  displayMode: v.picklist(DISPLAY_MODES),
  appearance: v.picklist(APPEARANCES),
  fontStep: v.picklist(FONT_STEPS),
  epChoice: v.picklist(EUCHARISTIC_PRAYERS),
  massForm: v.picklist(MASS_FORMS),
  /** The key to the signs of the Mass has been read or declined. */
  knowsKey: v.boolean(),
});
const SomeSettings = v.partial(AllSettings);
export type Settings = v.InferOutput<typeof AllSettings>;

/** Until the user chooses a language or a calendar, it is the device's. */
export const DEFAULT_SETTINGS: Omit<Settings, 'language' | 'calendar'> = {
  displayMode: 'side',
  appearance: 'system',
  fontStep: 1,
  epChoice: 'roman-canon',
  massForm: 'low',
  knowsKey: false,
};

export interface SettingsStore {
  /** Those that the user has chosen. */
  read(): Promise<Partial<Settings>>;
  save<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void>;
}

export function settingsStore(): SettingsStore {
  const store = recordStore('setting', (value, name) => {
    v.assert(SomeSettings, { [name]: value });
    return value;
  });
  return {
    read: async () => v.parse(SomeSettings, Object.fromEntries(await store.read())),
    save: (name, value) => store.edit(({ put }) => put(name, value)),
  };
}

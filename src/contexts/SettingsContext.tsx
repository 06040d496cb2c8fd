import { createContext, use, useDeferredValue, useEffect, useState, type ReactNode } from 'react';

import { showNotice } from '../components/ui/showNotice';
import { deviceLanguage, menusIn } from '../i18n';
import { deviceCalendar } from '../i18n/deviceCalendar';
import { DEFAULT_SETTINGS, type Settings } from '../services/storage/settings';
import { MenusContext } from './MenusContext';
import { useServices } from './ServicesContext';

interface SettingsValue extends Settings {
  /** Applies at once, and saves behind. */
  choose<Name extends keyof Settings>(name: Name, value: Settings[Name]): void;
}

const SettingsContext = createContext<SettingsValue | undefined>(undefined);

function WithSettings({ value, children }: { value: SettingsValue; children: ReactNode }) {
  return (
    <SettingsContext value={value}>
      <MenusContext value={value.language}>{children}</MenusContext>
    </SettingsContext>
  );
}

/** Shows nothing until the settings are read, so that no frame is drawn in the wrong theme or language. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const store = useServices().settings;
  const [settings, setSettings] = useState<Settings>();

  useEffect(() => {
    const defaults = { ...DEFAULT_SETTINGS, language: deviceLanguage(), calendar: deviceCalendar() };
    store.read().then(
      (chosen) => setSettings({ ...defaults, ...chosen }),
      // The Mass must open even so. What is stored stays as it is, for the next launch.
      () => setSettings(defaults),
    );
  }, [store]);

  if (!settings) return null;
  const menus = menusIn(settings.language);

  const choose: SettingsValue['choose'] = (name, value) => {
    setSettings((current) => current && { ...current, [name]: value });
    store.save(name, value).catch(() => showNotice(menus.t('storage.settingNotSaved')));
  };

  return <WithSettings value={{ ...settings, choose }}>{children}</WithSettings>;
}

/** For what is out of sight whenever a setting changes: it is drawn anew only after what is in sight. */
export function DeferredSettings({ children }: { children: ReactNode }) {
  return <WithSettings value={useDeferredValue(useSettings())}>{children}</WithSettings>;
}

export function useSettings(): SettingsValue {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings needs a SettingsProvider');
  return settings;
}

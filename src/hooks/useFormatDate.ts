import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/pt-br';

import { useTranslate } from '../contexts/MenusContext';
import { useSettings } from '../contexts/SettingsContext';
import type { Menus } from '../i18n/menus';
import type { Language } from '../liturgy/languages';

const LOCALES: Record<Language, string> = { en: 'en', es: 'es', pt: 'pt-br' };

/** Writes a calendar day or an ISO timestamp in the user's language. */
export function useFormatDate(): (date: string, format: keyof Menus['dateFormats']) => string {
  const t = useTranslate();
  const { language } = useSettings();
  return (date, format) =>
    dayjs(date)
      .locale(LOCALES[language])
      .format(t(`dateFormats.${format}`));
}

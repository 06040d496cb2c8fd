import type { Choice } from '../components/ui/Chooser';
import { useTranslate } from '../contexts/MenusContext';
import { useSettings } from '../contexts/SettingsContext';
import { LANGUAGE_NAMES } from '../i18n';
import { LANGUAGES, type Language } from '../liturgy/languages';

export function useLanguageChoice(): Choice<Language> {
  const t = useTranslate();
  const { language, choose } = useSettings();
  return {
    title: t('settings.language'),
    options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    value: language,
    onChoose: (value) => choose('language', value),
  };
}

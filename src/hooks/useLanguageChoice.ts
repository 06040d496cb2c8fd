import { useTranslation } from 'react-i18next';

import type { Choice } from '../components/ui/Chooser';
import { useSettings } from '../contexts/SettingsContext';
import { LANGUAGE_NAMES } from '../i18n';
import { LANGUAGES, type Language } from '../liturgy/languages';

export function useLanguageChoice(): Choice<Language> {
  const { t } = useTranslation();
  const { language, choose } = useSettings();
  return {
    title: t('settings.language'),
    options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    value: language,
    onChoose: (value) => choose('language', value),
  };
}

import type { Choice } from '../components/ui/Chooser';
import { useTranslate } from '../contexts/MenusContext';
import { useSettings } from '../contexts/SettingsContext';
import { APPEARANCES, type Settings } from '../services/storage/settings';

export function useAppearanceChoice(): Choice<Settings['appearance']> {
  const t = useTranslate();
  const { appearance, choose } = useSettings();
  return {
    title: t('settings.appearance'),
    options: APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) })),
    value: appearance,
    onChoose: (value) => choose('appearance', value),
  };
}

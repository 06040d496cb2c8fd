import { Reader } from '../../../components/reader/Reader';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useSitting } from '../../../hooks/useSitting';
import type { EucharisticPrayer } from '../../../liturgy/ordinary-form/eucharisticPrayers';
import { PRAYER_HEADING } from '../../../liturgy/ordinary-form/outlines';
import type { ScreenProps } from '../../../routes';
import { PrayerPicker } from '../components/PrayerPicker';

export function OrderOfMassScreen({ route }: ScreenProps<'order-of-mass'>) {
  const t = useTranslate();
  const { epChoice, choose } = useSettings();
  const sitting = useSitting(route, () => ({ prayer: epChoice }));
  const { prayer } = sitting.text;

  function choosePrayer(chosen: EucharisticPrayer): void {
    sitting.change({ prayer: chosen });
    choose('epChoice', chosen);
  }

  return (
    <Reader
      sitting={sitting}
      header={{ subtitle: t(`ordinaryForm.prayers.${prayer}`) }}
      renderAfter={({ part }) => part === PRAYER_HEADING && <PrayerPicker prayer={prayer} onChoose={choosePrayer} />}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Reader } from '../../../components/reader/Reader';
import { useSettings } from '../../../contexts/SettingsContext';
import type { EucharisticPrayer } from '../../../liturgy/ordinary-form/eucharisticPrayers';
import { orderOfMass, PRAYER_HEADING, prayerOfBlock } from '../../../liturgy/ordinary-form/outlines';
import { textIdOf } from '../../../navigation/textId';
import type { Place } from '../../../services/storage/places';
import { PrayerPicker } from './PrayerPicker';

interface OrderOfMassProps {
  place: Place | undefined;
}

export function OrderOfMass({ place }: OrderOfMassProps) {
  const { t } = useTranslation();
  const { epChoice, choose } = useSettings();

  // A bookmark inside a prayer opens that prayer, and leaves the saved choice as it is.
  const [bookmarked, setBookmarked] = useState(place && prayerOfBlock(place.blockId));
  const prayer = bookmarked ?? epChoice;

  function choosePrayer(chosen: EucharisticPrayer): void {
    setBookmarked(undefined);
    choose('epChoice', chosen);
  }

  return (
    <Reader
      textId={textIdOf('mass', 'order')}
      header={{ title: t('mass.order'), subtitle: t(`mass.prayers.${prayer}`) }}
      outline={orderOfMass(prayer)}
      place={place}
      renderAfter={({ part }) => part === PRAYER_HEADING && <PrayerPicker prayer={prayer} onChoose={choosePrayer} />}
    />
  );
}

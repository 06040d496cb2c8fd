import { useTranslation } from 'react-i18next';

import { Reader } from '../../../components/reader/Reader';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDayOfOpening } from '../../../hooks/useDayOfOpening';
import { HOUR_NAMES, type CanonicalHour } from '../../../liturgy/hours';
import { littleOfficeFormOf, outlineOfLittleOffice } from '../../../liturgy/office/littleOffice';
import { feastBegunOn, outlineOfSundayHour, sundayOf, type SundayHour } from '../../../liturgy/office/sundayOffice';
import { textIdOf } from '../../../navigation/textId';
import type { Place } from '../../../services/storage/places';

interface HourReaderProps<Hour> {
  hour: Hour;
  place?: Place;
}

export function LittleOfficeReader({ hour, place }: HourReaderProps<CanonicalHour>) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const today = useDayOfOpening();
  const form = t(`hours.forms.${littleOfficeFormOf(today, hour)}`);

  return (
    <Reader
      textId={textIdOf('hours', 'little-office', hour)}
      outline={outlineOfLittleOffice(today, hour)}
      place={place}
      header={{ title: HOUR_NAMES[hour][language], subtitle: t('hours.littleOfficeIn', { form }) }}
    />
  );
}

export function SundayHourReader({ hour, place }: HourReaderProps<SundayHour>) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const today = useDayOfOpening();
  const sunday = sundayOf(today);
  const feast = hour === 'vespers' && feastBegunOn(sunday)?.celebration.name[language];

  return (
    <Reader
      textId={textIdOf('hours', 'sunday', hour)}
      outline={outlineOfSundayHour(today, hour)}
      place={place}
      header={{
        title: t(`hours.sundayHours.${hour}`),
        subtitle: feast ? t('hours.firstVespers', { feast }) : sunday.celebration.name[language],
      }}
    />
  );
}

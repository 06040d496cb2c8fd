import { useOpenText } from '../../../hooks/useOpenText';
import { CANONICAL_HOURS } from '../../../liturgy/hours';
import { SUNDAY_HOURS } from '../../../liturgy/office/sundayOffice';
import type { ScreenProps } from '../../../navigation/routes';
import { HourList } from '../components/HourList';
import { LittleOfficeReader, SundayHourReader } from '../components/HourReaders';

export function HoursScreen({ route }: ScreenProps<'hours'>) {
  const open = useOpenText('hours');
  const [office, wanted] = route.params?.path ?? [];
  const place = route.params?.place;
  const hour = CANONICAL_HOURS.find((each) => each === wanted);
  const sundayHour = SUNDAY_HOURS.find((each) => each === wanted);

  if (office === 'little-office' && hour) return <LittleOfficeReader hour={hour} place={place} />;
  if (office === 'sunday' && sundayHour) return <SundayHourReader hour={sundayHour} place={place} />;
  return <HourList onOpen={open} />;
}

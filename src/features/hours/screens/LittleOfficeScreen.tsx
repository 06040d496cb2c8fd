import { Reader } from '../../../components/reader/Reader';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSitting } from '../../../hooks/useSitting';
import { canonicalHourAt } from '../../../liturgy/hours';
import { littleOfficeFormOf } from '../../../liturgy/office/littleOffice';
import type { ScreenProps } from '../../../routes';

/** Unless an hour was asked for, it is the hour of the clock. */
export function LittleOfficeScreen({ route }: ScreenProps<'little-office'>) {
  const t = useTranslate();
  const sitting = useSitting(route, (now) => ({
    date: now.today,
    hour: route.params?.hour ?? canonicalHourAt(now.hour),
  }));
  const { date, hour } = sitting.text;
  const form = t(`hours.forms.${littleOfficeFormOf(date, hour)}`);

  return <Reader sitting={sitting} header={{ subtitle: t('hours.littleOfficeIn', { form }) }} />;
}

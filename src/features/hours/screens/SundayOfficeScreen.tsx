import { Reader } from '../../../components/reader/Reader';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useSitting } from '../../../hooks/useSitting';
import { feastBegunOn, sundayOf } from '../../../liturgy/office/sundayOffice';
import type { ScreenProps } from '../../../routes';

export function SundayOfficeScreen({ route }: ScreenProps<'sunday-office'>) {
  const t = useTranslate();
  const { language } = useSettings();
  const sitting = useSitting(route, ({ today }) => ({ date: today, hour: route.params.hour }));
  const { date, hour } = sitting.text;
  const sunday = sundayOf(date);
  const feast = hour === 'vespers' && feastBegunOn(sunday)?.celebration.name[language];
  const subtitle = feast ? t('hours.firstVespers', { feast }) : sunday.celebration.name[language];

  return <Reader sitting={sitting} header={{ subtitle }} />;
}

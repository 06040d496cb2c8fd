import { Reader } from '../../../components/reader/Reader';
import { useSitting } from '../../../hooks/useSitting';
import type { ScreenProps } from '../../../routes';

export function MarianPrayerScreen({ route }: ScreenProps<'litany' | 'fatima'>) {
  const sitting = useSitting(route, () => ({}));
  return <Reader sitting={sitting} />;
}

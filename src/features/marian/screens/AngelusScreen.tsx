import { Reader } from '../../../components/reader/Reader';
import { useSitting } from '../../../hooks/useSitting';
import { angelusAt } from '../../../liturgy/devotions/angelus';
import type { ScreenProps } from '../../../routes';

export function AngelusScreen({ route }: ScreenProps<'angelus'>) {
  const sitting = useSitting(route, ({ today, hour }) => ({ form: angelusAt(today, hour) }));
  return <Reader sitting={sitting} />;
}

import { Reader } from '../../../components/reader/Reader';
import { useSitting } from '../../../hooks/useSitting';
import type { ScreenProps } from '../../../routes';

export function AroundMassScreen({ route }: ScreenProps<'around-mass'>) {
  const sitting = useSitting(route, () => ({ time: 'before' }));
  return <Reader sitting={sitting} />;
}

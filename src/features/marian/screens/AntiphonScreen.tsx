import { Reader } from '../../../components/reader/Reader';
import { useSitting } from '../../../hooks/useSitting';
import { marianAntiphonOf } from '../../../liturgy/antiphons';
import type { ScreenProps } from '../../../routes';

export function AntiphonScreen({ route }: ScreenProps<'marian-antiphon'>) {
  const sitting = useSitting(route, ({ today }) => ({ date: today, antiphon: marianAntiphonOf(today) }));
  return <Reader sitting={sitting} />;
}

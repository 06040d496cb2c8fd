import { Pager } from '../../../components/reader/Pager';
import { useSitting } from '../../../hooks/useSitting';
import { STATIONS } from '../../../liturgy/devotions/stations';
import type { ScreenProps } from '../../../routes';

export function StationsScreen({ route }: ScreenProps<'stations'>) {
  const sitting = useSitting(route, () => ({ station: STATIONS[0] }));
  return <Pager sitting={sitting} pages={STATIONS.map((station) => ({ ...sitting.text, station }))} />;
}

import { Pager } from '../../../components/reader/Pager';
import { useSitting } from '../../../hooks/useSitting';
import { isMeditation, pagesOfRosary } from '../../../liturgy/devotions/rosary';
import { mysteriesOf } from '../../../liturgy/rosary';
import type { ScreenProps } from '../../../routes';
import { Pause } from '../components/Pause';

/** Unless a set of mysteries was asked for, it is today's. */
export function MysteriesScreen({ route }: ScreenProps<'mysteries'>) {
  const sitting = useSitting(route, ({ today }) => ({ set: route.params?.set ?? mysteriesOf(today), page: 'opening' }));
  const { text } = sitting;
  return (
    <Pager
      sitting={sitting}
      pages={pagesOfRosary(text.set).map((page) => ({ ...text, page }))}
      renderAfter={({ id }) => isMeditation(id) && <Pause />}
    />
  );
}

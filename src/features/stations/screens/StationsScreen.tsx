import { useTranslation } from 'react-i18next';

import { Pager } from '../../../components/reader/Pager';
import { outlineOfStation, STATIONS } from '../../../liturgy/devotions/stations';
import type { ScreenProps } from '../../../navigation/routes';
import { textIdOf } from '../../../navigation/textId';

export function StationsScreen({ navigation, route }: ScreenProps<'stations'>) {
  const { t } = useTranslation();
  const pages = STATIONS.map((station, index) => ({
    id: station,
    label: t('devotions.pager.position', { number: index + 1, total: STATIONS.length }),
    outline: outlineOfStation(station),
  }));

  return (
    <Pager
      header={{ title: t('devotions.stations.title') }}
      pages={pages}
      current={route.params?.path?.[0]}
      place={route.params?.place}
      textId={textIdOf('stations')}
      onTurn={(station) => navigation.replaceParams({ path: [station] })}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Pager, type PagerPage } from '../../../components/reader/Pager';
import { useSettings } from '../../../contexts/SettingsContext';
import { useOpenText } from '../../../hooks/useOpenText';
import { CLOSING_PRAYERS, MYSTERIES, OPENING_PRAYERS, outlineOfMystery } from '../../../liturgy/devotions/rosary';
import { MYSTERY_SET_NAMES, MYSTERY_SETS } from '../../../liturgy/rosary';
import type { ScreenProps } from '../../../navigation/routes';
import { textIdOf } from '../../../navigation/textId';
import { MysterySetList } from '../components/MysterySetList';

export function RosaryScreen({ navigation, route }: ScreenProps<'rosary'>) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const open = useOpenText('rosary');

  const [wanted, page] = route.params?.path ?? [];
  const set = MYSTERY_SETS.find((each) => each === wanted);
  if (!set) return <MysterySetList onOpen={(chosen) => open([chosen])} />;

  const pages: PagerPage[] = [
    { id: 'opening', label: t('devotions.rosary.opening'), outline: OPENING_PRAYERS },
    ...MYSTERIES[set].map((mystery, index, all) => ({
      id: mystery,
      label: t('devotions.rosary.mystery', { number: index + 1, total: all.length }),
      outline: outlineOfMystery(mystery),
    })),
    { id: 'closing', label: t('devotions.rosary.closing'), outline: CLOSING_PRAYERS },
  ];

  return (
    <Pager
      header={{ title: MYSTERY_SET_NAMES[set][language] }}
      pages={pages}
      current={page}
      place={route.params?.place}
      textId={textIdOf('rosary', set)}
      onTurn={(id) => navigation.replaceParams({ path: [set, id] })}
    />
  );
}

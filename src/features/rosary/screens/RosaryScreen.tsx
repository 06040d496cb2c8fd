import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Page';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNow } from '../../../contexts/NowContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { mysteriesOf, MYSTERY_SET_NAMES, MYSTERY_SETS, type MysterySet } from '../../../liturgy/rosary';
import type { ScreenProps } from '../../../routes';

const ICONS: Record<MysterySet, IconName> = {
  joyful: 'star-outline',
  luminous: 'sunny-outline',
  sorrowful: 'cross',
  glorious: 'flame-outline',
};

export function RosaryScreen({ navigation }: ScreenProps<'rosary'>) {
  const t = useTranslate();
  const { language } = useSettings();
  const todays = mysteriesOf(useNow().today);

  return (
    <Page header={{ title: t('sections.rosary') }}>
      <Card>
        {MYSTERY_SETS.map((set) => (
          <ListRow
            key={set}
            icon={ICONS[set]}
            overline={set === todays ? t('devotions.rosary.today') : undefined}
            title={MYSTERY_SET_NAMES[set][language]}
            detail={t(`devotions.rosary.days.${set}`)}
            highlighted={set === todays}
            onPress={() => navigation.navigate('mysteries', set === todays ? undefined : { set })}
          />
        ))}
      </Card>
    </Page>
  );
}

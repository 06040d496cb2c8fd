import { useNavigation } from '@react-navigation/native';

import { useTranslate } from '../../../contexts/MenusContext';
import { TIMES_AROUND_MASS } from '../../../liturgy/devotions/aroundMass';
import type { Block } from '../../../liturgy/text';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { MarginLink } from './MarginLink';

const PRAYERS = [...TIMES_AROUND_MASS, 'benediction'] as const;
type Prayer = (typeof PRAYERS)[number];

const ICONS: Record<Prayer, IconName> = {
  before: 'kneel',
  communion: 'heart-outline',
  after: 'kneel',
  benediction: 'sunny-outline',
};

/** By the id of the block that they follow. */
const OFFERED_AFTER: Record<string, Prayer[]> = {
  'entrance-rubric/rubric': ['before'],
  'people-communion/receiving-rubric': ['communion'],
  'good-friday-people-communion/giving-receiving-rubric': ['communion'],
  'recession-rubric/rubric': ['after', 'benediction'],
};

/** A prayer opens over the Mass, so Back returns to the same place. */
function useOpenPrayer(): (prayer: Prayer) => void {
  const navigation = useNavigation();
  return (prayer) =>
    prayer === 'benediction'
      ? navigation.navigate('benediction')
      : navigation.navigate('around-mass', { time: prayer });
}

function PrayerLink({ prayer }: { prayer: Prayer }) {
  const t = useTranslate();
  const open = useOpenPrayer();
  return <MarginLink icon={ICONS[prayer]} label={t(`guide.prayers.${prayer}`)} onPress={() => open(prayer)} />;
}

/** The ways to the people's own prayers, at the points of the Mass where there is time for them. */
export function PrayersAfter({ block, isLast }: { block: Block; isLast: boolean }) {
  const prayers: Prayer[] = OFFERED_AFTER[block.id] ?? (isLast ? ['after'] : []);
  return prayers.map((prayer) => <PrayerLink key={prayer} prayer={prayer} />);
}

/** All of them, for Contents. */
export function PrayerList({ onOpen }: { onOpen(): void }) {
  const t = useTranslate();
  const open = useOpenPrayer();
  return (
    <Card>
      {PRAYERS.map((prayer) => (
        <ListRow
          key={prayer}
          icon={ICONS[prayer]}
          title={t(`guide.prayers.${prayer}`)}
          onPress={() => {
            onOpen();
            open(prayer);
          }}
        />
      ))}
    </Card>
  );
}

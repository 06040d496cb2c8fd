import { useNavigation } from '@react-navigation/native';

import { Card } from '../../../components/ui/Card';
import { DateOutOfRange } from '../../../components/ui/DateOutOfRange';
import { Page } from '../../../components/ui/Page';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { SECTIONS } from '../../../constants/sections';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNow } from '../../../contexts/NowContext';
import { isCalendarDate } from '../../../liturgy/dates';
import { Finders } from '../components/Finders';
import { TileGrid } from '../components/TileGrid';
import { TodayCard } from '../components/TodayCard';
import { TodayRows } from '../components/TodayRows';

export function HomeScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const now = useNow();
  const tiles = [
    ...SECTIONS.map((section) => ({
      icon: SECTION_ICONS[section],
      label: t(`sections.${section}`),
      onPress: () => navigation.navigate(section),
    })),
    {
      icon: 'bookmark-outline',
      label: t('tabs.bookmarks'),
      onPress: () => navigation.navigate('tabs', { screen: 'bookmarks' }),
    } as const,
  ];

  return (
    <Page>
      {isCalendarDate(now.today) ? (
        <>
          <TodayCard today={now.today} />
          <TodayRows {...now} />
          <Finders today={now.today} />
        </>
      ) : (
        <Card>
          <DateOutOfRange today={now.today} />
        </Card>
      )}

      <TileGrid tiles={tiles} />
    </Page>
  );
}

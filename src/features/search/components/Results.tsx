import { CommonActions, useNavigation } from '@react-navigation/native';

import { AppText } from '../../../components/ui/AppText';
import { ContentFault } from '../../../components/ui/ContentFault';
import { ListRow } from '../../../components/ui/ListRow';
import { Loading } from '../../../components/ui/Loading';
import { Message } from '../../../components/ui/Message';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNow } from '../../../contexts/NowContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { fold } from '../../../liturgy/fold';
import { findMasses } from '../../../liturgy/ordo/findMasses';
import { citesPsalm, type Hit } from '../../../liturgy/search/hit';
import { formatTextRef } from '../../../liturgy/textRef';
import { useHits } from '../hooks/useHits';
import { useRoom } from '../hooks/useRoom';
import { useTitles } from '../hooks/useTitles';
import { Column } from './Column';
import { HeadingRow } from './HeadingRow';
import { HitRow } from './HitRow';
import { MassRow } from './MassRow';
import { ResultGroup } from './ResultGroup';

const keyOf = ({ text, place }: Hit): string => `${formatTextRef(text)} ${place.blockId}`;

export function Results({ typed }: { typed: string }) {
  const t = useTranslate();
  const { language, calendar } = useSettings();
  const navigation = useNavigation();
  const { today } = useNow();
  const { room, widen } = useRoom(typed);
  const findTitles = useTitles(today);
  const { data: found, error, isPending, isFetching, refetch } = useHits({ typed, today, most: room });

  const masses = findMasses(typed, calendar);
  const titles = findTitles(typed);
  const isAmongTitles = ({ text, headings }: Hit): boolean =>
    titles.some(
      ({ route, title }) => route === text.kind && fold(headings.at(-1)?.[language] ?? '').endsWith(fold(title)),
    );
  const hitRow = (hit: Hit) => <HitRow key={keyOf(hit)} hit={hit} today={today} />;

  const hasHits = Object.values(found ?? {}).some(({ hits }) => hits.length > 0);
  if (masses.length === 0 && titles.length === 0 && !hasHits && !error) {
    return isFetching ? <Loading /> : <Message icon="search-outline" text={t('search.none')} />;
  }

  return (
    <Column subject={typed}>
      <ResultGroup name="citation" hasMore={found?.citation.hasMore} onMore={widen}>
        {found?.citation.hits.map(hitRow)}
      </ResultGroup>
      {found?.citation.hits.some(citesPsalm) && (
        <AppText variant="caption" tone="muted" centred>
          {t('search.vulgate')}
        </AppText>
      )}

      <ResultGroup name="masses" hasMore={masses.length > room.masses} onMore={widen}>
        {masses.slice(0, room.masses).map((mass) => (
          <MassRow key={mass.id} mass={mass} today={today} />
        ))}
      </ResultGroup>

      <ResultGroup name="name" hasMore={found?.name.hasMore} onMore={widen}>
        {titles.map(({ title, within, section, route, params }) => (
          <ListRow
            key={title}
            icon={SECTION_ICONS[section]}
            title={title}
            detail={within}
            onPress={() => navigation.dispatch(CommonActions.navigate(route, params))}
          />
        ))}
        {found?.name.hits
          .filter((hit) => !isAmongTitles(hit))
          .map((hit) => (
            <HeadingRow key={keyOf(hit)} hit={hit} today={today} />
          ))}
      </ResultGroup>

      <ResultGroup name="words" hasMore={found?.words.hasMore} onMore={widen}>
        {found?.words.hits.map(hitRow)}
      </ResultGroup>
      {isPending && <Loading />}
      {error && <ContentFault error={error} onRetry={refetch} />}
    </Column>
  );
}

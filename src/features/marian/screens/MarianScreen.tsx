import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Page';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNow } from '../../../contexts/NowContext';
import { ANTIPHON_NAMES, marianAntiphonOf } from '../../../liturgy/antiphons';
import { angelusAt } from '../../../liturgy/devotions/angelus';
import type { ScreenProps } from '../../../routes';

export function MarianScreen({ navigation }: ScreenProps<'marian'>) {
  const t = useTranslate();
  const { today, hour } = useNow();
  const antiphon = marianAntiphonOf(today);
  const angelus = angelusAt(today, hour);

  return (
    <Page header={{ title: t('devotions.marian.title') }}>
      <Card>
        <ListRow
          highlighted
          icon={SECTION_ICONS.marian}
          overline={t('devotions.marian.antiphon')}
          title={ANTIPHON_NAMES[antiphon]}
          onPress={() => navigation.navigate('marian-antiphon')}
        />
        <ListRow
          icon="notifications-outline"
          title={t(`devotions.marian.${angelus}.title`)}
          detail={t(`devotions.marian.${angelus}.detail`)}
          onPress={() => navigation.navigate('angelus')}
        />
        <ListRow
          icon="list-outline"
          title={t('devotions.marian.litany')}
          detail={t('devotions.marian.litanyDetail')}
          onPress={() => navigation.navigate('litany')}
        />
        <ListRow
          icon="sunny-outline"
          title={t('devotions.marian.fatima')}
          detail={t('devotions.marian.fatimaDetail')}
          onPress={() => navigation.navigate('fatima')}
        />
        <ListRow
          icon="heart-outline"
          title={t('devotions.marian.consecration')}
          detail={t('devotions.marian.consecrationDetail')}
          onPress={() => navigation.navigate('consecration')}
        />
      </Card>
    </Page>
  );
}

import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Page';
import { useTranslate } from '../../../contexts/MenusContext';
import type { ScreenProps } from '../../../routes';

export function OrdinaryFormScreen({ navigation }: ScreenProps<'ordinary-form'>) {
  const t = useTranslate();
  return (
    <Page header={{ title: t('sections.ordinary-form') }}>
      <Card>
        <ListRow
          icon="church"
          title={t('ordinaryForm.order')}
          detail={t('ordinaryForm.orderDetail')}
          onPress={() => navigation.navigate('order-of-mass')}
        />
        <ListRow
          icon="sunny-outline"
          title={t('ordinaryForm.benediction')}
          detail={t('ordinaryForm.benedictionDetail')}
          onPress={() => navigation.navigate('benediction')}
        />
      </Card>
    </Page>
  );
}

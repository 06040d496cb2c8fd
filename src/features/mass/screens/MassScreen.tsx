import { useTranslation } from 'react-i18next';

import { Reader } from '../../../components/reader/Reader';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Page';
import { useOpenText } from '../../../hooks/useOpenText';
import { BENEDICTION } from '../../../liturgy/ordinary-form/outlines';
import type { ScreenProps } from '../../../navigation/routes';
import { textIdOf } from '../../../navigation/textId';
import { OrderOfMass } from '../components/OrderOfMass';

export function MassScreen({ route }: ScreenProps<'mass'>) {
  const { t } = useTranslation();
  const open = useOpenText('mass');
  const [text] = route.params?.path ?? [];
  const place = route.params?.place;

  if (text === 'order') return <OrderOfMass place={place} />;
  if (text === 'benediction') {
    return (
      <Reader
        textId={textIdOf('mass', text)}
        header={{ title: t('mass.benediction') }}
        outline={BENEDICTION}
        place={place}
      />
    );
  }

  return (
    <Page header={{ title: t('sections.mass') }}>
      <Card>
        <ListRow icon="church" title={t('mass.order')} detail={t('mass.orderDetail')} onPress={() => open(['order'])} />
        <ListRow
          icon="sunny-outline"
          title={t('mass.benediction')}
          detail={t('mass.benedictionDetail')}
          onPress={() => open(['benediction'])}
        />
      </Card>
    </Page>
  );
}

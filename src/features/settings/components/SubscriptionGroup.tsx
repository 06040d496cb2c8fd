import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { ListRow } from '../../../components/ui/ListRow';
import { showNotice } from '../../../components/ui/showNotice';
import { useSubscription } from '../../../contexts/SubscriptionContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useNow } from '../../../hooks/useNow';
import { useStoreCall } from '../../../hooks/useStoreCall';
import { localDate } from '../../../liturgy/dates';
import type { RestoreOutcome } from '../../../services/subscription/keeper';
import { periodOf } from '../../../services/subscription/products';
import { Paragraphs } from './Paragraphs';

function Status() {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { today } = useNow();
  const { standing, entitlement } = useSubscription();

  if (standing === 'none') {
    return <Paragraphs title={t('subscription.status.none')} lines={[t('subscription.status.noneDetail')]} />;
  }
  if (standing !== 'active' || !entitlement) {
    return <Paragraphs title={t('subscription.status.unverified')} lines={[t('subscription.verify')]} />;
  }

  const title = t(`subscription.status.${periodOf(entitlement.productId) ?? 'active'}`);
  if (!entitlement.expiresAt) return <Paragraphs title={title} lines={[t('subscription.status.activeDetail')]} />;

  const lastDay = localDate(new Date(entitlement.expiresAt));
  const until = t('subscription.status.until', { date: formatDate(lastDay, 'dayAndYear') });
  return <Paragraphs title={title} lines={[lastDay < today ? t('subscription.status.overdue') : until]} />;
}

export function SubscriptionGroup() {
  const { t } = useTranslation();
  const { store, keeper } = useSubscription();
  const restore = useStoreCall<RestoreOutcome>((outcome) => showNotice(t(`subscription.outcomes.${outcome}`)));

  return (
    <Group title={t('subscription.title')}>
      <Card>
        <Status />
        <ListRow
          icon="refresh-outline"
          title={t('subscription.restore')}
          detail={restore.isBusy ? t('subscription.checking') : undefined}
          aria-busy={restore.isBusy}
          endIcon={null}
          onPress={() => restore.run(keeper.restore)}
        />
        <ListRow
          icon="card-outline"
          title={t('subscription.manage')}
          endIcon="open-outline"
          onPress={() => store.openManage().catch(() => showNotice(t('subscription.outcomes.unreachable')))}
        />
      </Card>
    </Group>
  );
}

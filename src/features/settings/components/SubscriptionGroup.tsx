import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { ListRow } from '../../../components/ui/ListRow';
import { showNotice } from '../../../components/ui/showNotice';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNow } from '../../../contexts/NowContext';
import { useSubscription } from '../../../contexts/SubscriptionContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useManageSubscription } from '../../../hooks/useManageSubscription';
import { useStoreCall } from '../../../hooks/useStoreCall';
import { localTime } from '../../../services/clock';
import type { RestoreOutcome } from '../../../services/subscription/keeper';
import { periodOf } from '../../../services/subscription/products';
import { Paragraphs } from './Paragraphs';

const WHY_CLOSED = {
  unknown: 'subscription.status.unknownDetail',
  none: 'subscription.status.noneDetail',
  pending: 'subscription.outcomes.pending',
  suspended: 'subscription.outcomes.suspended',
  unverified: 'subscription.verify',
} as const;

function Status() {
  const t = useTranslate();
  const formatDate = useFormatDate();
  const { today } = useNow();
  const { standing, entitlement } = useSubscription();

  if (standing !== 'active') {
    return <Paragraphs title={t(`subscription.status.${standing}`)} lines={[t(WHY_CLOSED[standing])]} />;
  }

  const title = t(`subscription.status.${periodOf(entitlement?.productId ?? null) ?? 'active'}`);
  if (!entitlement?.expiresAt) return <Paragraphs title={title} lines={[t('subscription.status.activeDetail')]} />;

  const lastDay = localTime(new Date(entitlement.expiresAt)).date;
  const until = t('subscription.status.until', { date: formatDate(lastDay, 'dayAndYear') });
  return <Paragraphs title={title} lines={[lastDay < today ? t('subscription.status.overdue') : until]} />;
}

export function SubscriptionGroup() {
  const t = useTranslate();
  const { keeper } = useSubscription();
  const manage = useManageSubscription();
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
        <ListRow icon="card-outline" title={t('subscription.manage')} endIcon="open-outline" onPress={manage} />
      </Card>
    </Group>
  );
}

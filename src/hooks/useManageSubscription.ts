import { showNotice } from '../components/ui/showNotice';
import { useTranslate } from '../contexts/MenusContext';
import { useSubscription } from '../contexts/SubscriptionContext';

/** Opens the store's own page of subscriptions, or says that it cannot. */
export function useManageSubscription(): () => void {
  const t = useTranslate();
  const { store } = useSubscription();
  return () => void store.openManage().catch(() => showNotice(t('subscription.outcomes.unreachable')));
}

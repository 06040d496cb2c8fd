import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Message } from '../../../components/ui/Message';
import { useTranslate } from '../../../contexts/MenusContext';
import { useManageSubscription } from '../../../hooks/useManageSubscription';

/** The store may yet bill for a suspended plan, so this sells no second one. */
export function Suspended() {
  const t = useTranslate();
  const manage = useManageSubscription();
  return (
    <Message icon="pause-circle-outline" text={t('subscription.outcomes.suspended')}>
      <AppText variant="small" tone="muted" centred>
        {t('subscription.suspendedDetail')}
      </AppText>
      <Button label={t('subscription.manage')} onPress={manage} />
    </Message>
  );
}

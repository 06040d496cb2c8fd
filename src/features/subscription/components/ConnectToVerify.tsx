import { useMutation } from '@tanstack/react-query';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Message } from '../../../components/ui/Message';
import { showNotice } from '../../../components/ui/showNotice';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSubscription } from '../../../contexts/SubscriptionContext';

/** For someone who has most likely paid already, so it sells nothing. */
export function ConnectToVerify() {
  const t = useTranslate();
  const { keeper } = useSubscription();
  const { mutate: retry, isPending } = useMutation({
    mutationFn: keeper.refresh,
    onSuccess() {
      if (keeper.standing() === 'unverified') showNotice(t('subscription.outcomes.unreachable'));
    },
  });

  return (
    <Message icon="cloud-offline-outline" text={t('subscription.verify')}>
      <AppText variant="small" tone="muted" centred>
        {t('subscription.verifyDetail')}
      </AppText>
      <Button label={t('common.retry')} busy={isPending} onPress={retry} />
    </Message>
  );
}

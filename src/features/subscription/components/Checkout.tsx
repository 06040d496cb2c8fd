import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { showNotice } from '../../../components/ui/showNotice';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSubscription } from '../../../contexts/SubscriptionContext';
import { useStoreCall } from '../../../hooks/useStoreCall';
import type { PurchaseOutcome, RestoreOutcome } from '../../../services/subscription/keeper';
import { PERIODS } from '../../../services/subscription/products';
import type { Plan } from '../../../services/subscription/service';
import type { Catalogue } from '../hooks/usePlans';
import { BlankPlanCard, PlanCard } from './PlanCard';
import { StoreNote, type Note } from './StoreNote';

interface CheckoutProps {
  catalogue: Catalogue;
  onCancel(): void;
}

/** The plans, Subscribe and Restore. An outcome that changes the user's standing needs no note: the screen follows. */
export function Checkout({ catalogue: { plans, isLoading, fault, reload }, onCancel }: CheckoutProps) {
  const t = useTranslate();
  const { keeper, standing } = useSubscription();
  const [chosenId, setChosenId] = useState<string>();
  const [notes, setNotes] = useState<{ purchase?: Note; restore?: Note }>({});

  const purchase = useStoreCall<PurchaseOutcome>((outcome) => {
    if (outcome === 'cancelled') onCancel();
    if (outcome === 'slow') setNotes({ purchase: 'slowPurchase' });
    else setNotes(outcome === 'failed' || outcome === 'unreachable' ? { purchase: outcome } : {});
  });
  const restore = useStoreCall<RestoreOutcome>((outcome) => {
    const foundNothing = outcome === 'nothingToRestore' || outcome === 'unreachable' || outcome === 'slow';
    setNotes(foundNothing ? { restore: outcome } : {});
  });

  const chosen = plans.find(({ productId }) => productId === chosenId) ?? plans[0];
  const purchaseNote = fault ?? notes.purchase;

  /** Apple refuses a paywall that makes more of the trial than of the price, so the button names both. */
  function offerOf({ period, price, trialDays }: Plan): string {
    const cost = t(`subscription.prices.${period}`, { price });
    if (!trialDays) return t('subscription.fromToday', { cost });
    return t('subscription.afterTrial', { trial: t('subscription.trial', { count: trialDays }), cost });
  }

  async function buy(productId: string): Promise<PurchaseOutcome> {
    const outcome = await keeper.purchase(productId);
    // That plan has opened the gate, so there is no paywall left to hold a note.
    if (outcome === 'hasOtherPlan') showNotice(t('subscription.outcomes.hasOtherPlan'));
    return outcome;
  }

  function startPurchase(): void {
    setNotes({});
    if (chosen) purchase.run(() => buy(chosen.productId));
    else reload();
  }

  function startRestore(): void {
    setNotes({});
    restore.run(keeper.restore);
  }

  return (
    <>
      {!fault && (
        <View role="radiogroup" aria-label={t('subscription.choosePlan')} style={styles.plans}>
          {isLoading && PERIODS.map((period) => <BlankPlanCard key={period} />)}
          {plans.map((plan) => (
            <PlanCard
              key={plan.productId}
              plan={plan}
              chosen={plan === chosen}
              disabled={purchase.isBusy && plan !== chosen}
              onChoose={() => setChosenId(plan.productId)}
            />
          ))}
        </View>
      )}
      {standing === 'pending' && <StoreNote note="pending" />}
      {purchaseNote && <StoreNote note={purchaseNote} />}
      <Button
        label={t(fault || notes.purchase === 'slowPurchase' ? 'common.retry' : 'subscription.subscribe')}
        detail={chosen && offerOf(chosen)}
        busy={isLoading || purchase.isBusy}
        disabled={restore.isBusy}
        onPress={startPurchase}
      />
      {chosen && (
        <AppText variant="caption" tone="muted" centred>
          {t(chosen.trialDays ? 'subscription.trialTerms' : 'subscription.terms')}
        </AppText>
      )}
      {notes.restore && <StoreNote note={notes.restore} />}
      <Button
        kind="secondary"
        label={t('subscription.restore')}
        busy={restore.isBusy}
        disabled={purchase.isBusy}
        onPress={startRestore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACE.sm },
});

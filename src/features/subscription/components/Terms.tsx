import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import type { Plan } from '../../../services/subscription/service';

/** What the chosen plan will cost, when, and how to stop it. */
export function Terms({ plan: { period, price, trialDays } }: { plan: Plan }) {
  const { t } = useTranslation();
  const cost = t(`subscription.prices.${period}`, { price });
  return (
    <View>
      <AppText variant="small" centred>
        {trialDays
          ? t('subscription.afterTrial', { trial: t('subscription.trial', { count: trialDays }), cost })
          : t('subscription.fromToday', { cost })}
      </AppText>
      <AppText variant="caption" tone="muted" centred>
        {t(trialDays ? 'subscription.trialTerms' : 'subscription.terms')}
      </AppText>
    </View>
  );
}

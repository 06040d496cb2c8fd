import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { Header } from '../../../components/ui/Header';
import { Page, pageStyles } from '../../../components/ui/Page';
import { SafeArea } from '../../../components/ui/SafeArea';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSubscription } from '../../../contexts/SubscriptionContext';
import type { Standing } from '../../../services/subscription/entitlement';
import { Checking } from '../components/Checking';
import { Checkout } from '../components/Checkout';
import { ConnectToVerify } from '../components/ConnectToVerify';
import { LegalLinks } from '../components/LegalLinks';
import { Pitch } from '../components/Pitch';
import { Suspended } from '../components/Suspended';
import { usePlans } from '../hooks/usePlans';
import { useStoreWatch } from '../hooks/useStoreWatch';

/** Takes the place of the plans for someone who has one already. */
const NOT_FOR_SALE: Partial<Record<Standing, ComponentType>> = { unverified: ConnectToVerify, suspended: Suspended };

export function PaywallScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const { standing } = useSubscription();
  const { isChecking } = useStoreWatch();
  // The plans load during the check, so that a slow store is waited for once.
  const catalogue = usePlans();

  const goHome = () => navigation.navigate('tabs', { screen: 'home' }, { pop: true });
  const header = { title: t('subscription.appName'), closes: true, onLeave: goHome };

  const Obstacle = isChecking ? Checking : NOT_FOR_SALE[standing];
  if (Obstacle) {
    return (
      <SafeArea edges={['bottom']} style={pageStyles.fill}>
        <Header {...header} />
        <Obstacle />
        <LegalLinks />
      </SafeArea>
    );
  }
  return (
    <Page header={header}>
      <Pitch />
      <Checkout catalogue={catalogue} onCancel={goHome} />
      <LegalLinks />
    </Page>
  );
}

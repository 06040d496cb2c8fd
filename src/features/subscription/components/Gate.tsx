import { useState, type ReactNode } from 'react';

import { useSubscription } from '../../../contexts/SubscriptionContext';
import { PaywallScreen } from '../screens/PaywallScreen';

/**
 * Draws the paywall in a screen's place until the user is entitled, so that a purchase opens just what was asked for.
 * A screen that has been let in stays open, whatever the store says in the middle of a prayer.
 */
export function Gate({ children }: { children: ReactNode }) {
  const isEntitled = useSubscription().standing === 'active';
  const [isOpen, setOpen] = useState(isEntitled);
  if (isEntitled && !isOpen) setOpen(true);
  return isOpen ? children : <PaywallScreen />;
}

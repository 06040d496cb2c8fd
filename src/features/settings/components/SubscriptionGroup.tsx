// TODO: not yet written.
export function SubscriptionGroup() {
  return null;
}

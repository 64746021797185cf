export function SubscriptionRow(): null {
  return null;
}

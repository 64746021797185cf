import { LegalDocumentScreen } from '../../screens/plus/LegalDocumentScreen';
import { PaywallScreen } from '../../screens/plus/PaywallScreen';
import { SubscriptionScreen } from '../../screens/plus/SubscriptionScreen';

export const plusRoutes = {
  LegalDocument: LegalDocumentScreen,
  Paywall: PaywallScreen,
  Subscription: SubscriptionScreen,
};

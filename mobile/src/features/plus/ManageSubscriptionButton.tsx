import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function ManageSubscriptionButton(): ReactElement {
  const { t } = useTranslation('plus');
  const showSnackbar = useSnackbar();

  function openStore(): void {
    Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(() =>
      showSnackbar({ message: t('outcomes.unreachable') }),
    );
  }

  return (
    <Button
      variant="outline"
      icon={ExternalLink}
      label={t('subscription.manage')}
      onPress={openStore}
    />
  );
}

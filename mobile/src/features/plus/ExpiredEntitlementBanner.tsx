import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useOpenPaywall } from './useEntitlement';

export function ExpiredEntitlementBanner(): ReactElement {
  const { t } = useTranslation('plus');
  const openPaywall = useOpenPaywall();
  return (
    <Notice
      icon={BookOpen}
      message={t('readOnly.message')}
      action={{ label: t('readOnly.action'), onPress: openPaywall }}
    />
  );
}

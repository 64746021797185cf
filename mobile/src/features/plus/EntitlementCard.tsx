import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HighlightCard } from '../../components/HighlightCard';
import { toLocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useEntitlement } from './useEntitlement';
import { useEntitlementLabel } from './useEntitlementLabel';

export function EntitlementCard(): ReactElement {
  const { t } = useTranslation('plus');
  const { formatDate } = useFormatter();
  const { source, expiresAt } = useEntitlement();
  const label = useEntitlementLabel();

  function getDetail(): string {
    if (source === 'none') return t('subscription.details.none');
    if (expiresAt === null) return t('outcomes.purchased');
    const date = formatDate(toLocalDate(new Date(expiresAt)), 'shortDayMonthYear');
    return t(`subscription.details.${source}`, { date });
  }

  return (
    <HighlightCard overline={t('subscription.currentPlan')}>
      <AppText variant="headline">{label}</AppText>
      <AppText variant="caption">{getDetail()}</AppText>
    </HighlightCard>
  );
}

import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../components/joinText';
import { calculateTrialDaysLeft } from '../../domain/plus/calculateTrialDaysLeft';
import { useClockValue } from '../../services/useClock';
import { useAccount } from '../account/useAccount';
import { useEntitlement } from './useEntitlement';

/** The entitlement in one line, such as "Plus trial · 5 days left". */
export function useEntitlementLabel(): string {
  const { t } = useTranslation('plus');
  const { source } = useEntitlement();
  const { trialEndsAt } = useAccount();
  const daysLeft = useClockValue((now) => calculateTrialDaysLeft(trialEndsAt, now));

  if (source !== 'trial') return t(`status.${source}`);
  return joinDetails(
    t('status.trial'),
    daysLeft === 0 ? t('trial.endsToday') : t('trial.daysLeft', { count: daysLeft }),
  );
}

import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { calculateTrialDaysLeft } from '../../domain/plus/calculateTrialDaysLeft';
import { useClockValue } from '../../services/useClock';
import { useAccount } from '../account/useAccount';
import { usePreference, type Preference } from '../preferences/usePreference';
import { useEntitlement } from './useEntitlement';

/** After this many days, a newly signed-in device no longer mentions the trial. */
const VISIBLE_DAY_COUNT = 7;

const DISMISSED_PREFERENCE: Preference<boolean> = {
  key: 'plus.isTrialNoticeDismissed',
  defaultValue: false,
};

export function ExpiredTrialNotice(): ReactElement | null {
  const { t } = useTranslation('plus');
  const { plus } = useEntitlement();
  const { trialEndsAt } = useAccount();
  const daysSinceEnd = useClockValue((now) => -calculateTrialDaysLeft(trialEndsAt, now));
  const [isDismissed, setIsDismissed] = usePreference(DISMISSED_PREFERENCE);

  if (plus || isDismissed || daysSinceEnd > VISIBLE_DAY_COUNT) return null;

  return (
    <Notice
      icon={Sparkles}
      message={t('trial.ended')}
      action={{ label: t('trial.dismiss'), onPress: () => setIsDismissed(true) }}
    />
  );
}

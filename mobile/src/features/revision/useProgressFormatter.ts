import { useTranslation } from 'react-i18next';
import type { RevisionProgress } from '../../domain/revision/progress';
import { useFormatter } from '../../i18n/LocaleProvider';

/** Returns the function that formats a progress: "2 h of 3 h revised". */
export function useProgressFormatter(): (progress: RevisionProgress) => string {
  const { t } = useTranslation('revision');
  const { formatDuration } = useFormatter();

  return ({ doneMinutes, targetMinutes }) => {
    const target = formatDuration(targetMinutes);
    const done = formatDuration(doneMinutes);
    if (doneMinutes === 0) return t('progress.notStarted', { target });
    return doneMinutes < targetMinutes
      ? t('progress.partial', { done, target })
      : t('progress.complete', { done });
  };
}

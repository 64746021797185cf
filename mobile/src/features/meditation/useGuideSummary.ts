import { useTranslation } from 'react-i18next';
import type { GuideId } from '../../domain/meditation/guides';
import { calculateGuideMinutes } from '../../domain/meditation/steps';
import { useFormatter } from '../../i18n/LocaleProvider';

type GuideSummary = { title: string; description: string; duration: string };

export function useGuideSummary(guideId: GuideId): GuideSummary {
  const { t } = useTranslation('meditation');
  const { formatDuration } = useFormatter();
  return {
    title: t(`guides.${guideId}.title`),
    description: t(`guides.${guideId}.description`),
    duration: formatDuration(calculateGuideMinutes(guideId)),
  };
}

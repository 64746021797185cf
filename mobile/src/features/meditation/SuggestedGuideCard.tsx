import { useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Hint } from '../../components/form/Hint';
import { HighlightCard } from '../../components/HighlightCard';
import { joinSpoken } from '../../components/joinText';
import type { GuideId } from '../../domain/meditation/guides';
import { useGuideSummary } from './useGuideSummary';

export function SuggestedGuideCard({ guideId }: { guideId: GuideId }): ReactElement {
  const { t } = useTranslation('meditation');
  const navigation = useNavigation();
  const { title, description, duration } = useGuideSummary(guideId);

  return (
    <AppPressable
      label={joinSpoken(t('suggestion'), title, duration, description)}
      onPress={() => navigation.navigate('MeditationPlayer', { guideId })}
    >
      <HighlightCard overline={t('suggestion')}>
        <AppText variant="headline">{title}</AppText>
        <AppText>{description}</AppText>
        <Hint icon={Headphones} text={duration} />
      </HighlightCard>
    </AppPressable>
  );
}

import { useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Hint } from '../../components/form/Hint';
import { HighlightCard } from '../../components/HighlightCard';
import { Icon } from '../../components/Icon';
import { joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import type { GuideId } from '../../domain/meditation/guides';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { useGuideSummary } from './useGuideSummary';

export function SuggestedGuideCard({ guideId }: { guideId: GuideId }): ReactElement {
  const { t } = useTranslation('meditation');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { title, description, duration } = useGuideSummary(guideId);

  return (
    <AppPressable
      label={joinSpoken(t('suggestion'), title, duration, description)}
      onPress={() => navigation.navigate('MeditationPlayer', { guideId })}
    >
      <HighlightCard overline={t('suggestion')}>
        <AppText variant="headline">{title}</AppText>
        <Row gap="md" align="flex-end">
          <Column isFlexible gap="xs">
            <AppText>{description}</AppText>
            <Hint icon={Headphones} text={duration} />
          </Column>
          <Column
            align="center"
            justify="center"
            style={[styles.playMark, { backgroundColor: colors.primary }]}
          >
            <Icon icon={Play} color={colors.onPrimary} />
          </Column>
        </Row>
      </HighlightCard>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  playMark: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radius.pill },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { joinSpoken } from '../../components/joinText';
import { Column } from '../../components/Stack';
import type { GuideId } from '../../domain/meditation/guides';
import { radius, spacing } from '../../theme/tokens';
import { GuideCover } from './GuideCover';
import { useGuideSummary } from './useGuideSummary';

const MIN_CARD_WIDTH = 130;
const COVER_INSET = spacing.xs + spacing.xxs;

export function GuideCard({ guideId }: { guideId: GuideId }): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { title, duration } = useGuideSummary(guideId);

  return (
    <PressableCard
      label={joinSpoken(title, duration)}
      onPress={() => navigation.navigate('MeditationPlayer', { guideId })}
      style={[styles.card, { minWidth: MIN_CARD_WIDTH * Math.min(fontScale, 1.5) }]}
    >
      <GuideCover guideId={guideId} iconSize={24} style={styles.cover} />
      <Column style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{duration}</AppText>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', padding: COVER_INSET, gap: spacing.xxs },
  cover: { height: 100, borderRadius: radius.card - COVER_INSET },
  text: { padding: spacing.sm },
});

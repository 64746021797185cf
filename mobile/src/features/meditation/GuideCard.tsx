import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COVER_RADIUS, CoverTile } from '../../components/CoverTile';
import type { GuideId } from '../../domain/meditation/guides';
import { GuideCover } from './GuideCover';
import { useGuideSummary } from './useGuideSummary';

export function GuideCard({ guideId }: { guideId: GuideId }): ReactElement {
  const navigation = useNavigation();
  const { title, duration } = useGuideSummary(guideId);

  return (
    <CoverTile
      cover={<GuideCover guideId={guideId} iconSize={24} style={styles.cover} />}
      title={title}
      details={[duration]}
      onPress={() => navigation.navigate('MeditationPlayer', { guideId })}
    />
  );
}

const styles = StyleSheet.create({
  cover: { height: 100, borderRadius: COVER_RADIUS },
});

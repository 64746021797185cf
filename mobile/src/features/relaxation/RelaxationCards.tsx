import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Headphones from 'lucide-react-native/icons/headphones';
import Wind from 'lucide-react-native/icons/wind';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { joinSpoken } from '../../components/joinText';
import { Row } from '../../components/Stack';
import { TileGrid } from '../../components/Tile';
import { MAX_BREATHING_MINUTES, MIN_BREATHING_MINUTES } from '../../domain/breathing/patterns';
import { GUIDE_IDS } from '../../domain/meditation/guides';
import { useTheme } from '../../theme/ThemeProvider';
import type { TintName } from '../../theme/tints';
import { spacing } from '../../theme/tokens';

type EntryCardProps = {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tint: TintName;
  onPress: () => void;
};

function EntryCard({ title, subtitle, icon, tint, onPress }: EntryCardProps): ReactElement {
  const { tints } = useTheme();
  return (
    <PressableCard
      label={joinSpoken(title, subtitle)}
      tint={tint}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="xs" justify="space-between">
        <AppText variant="title">{title}</AppText>
        <Icon icon={icon} size={24} color={tints[tint].content} />
      </Row>
      <AppText variant="caption">{subtitle}</AppText>
    </PressableCard>
  );
}

export const RelaxationCards = memo(function RelaxationCards(): ReactElement {
  const { t } = useTranslation(['breathing', 'meditation']);
  const navigation = useNavigation();
  return (
    <TileGrid>
      <EntryCard
        title={t('title')}
        subtitle={t('lengthRange', {
          minimum: MIN_BREATHING_MINUTES,
          maximum: MAX_BREATHING_MINUTES,
        })}
        icon={Wind}
        tint="teal"
        onPress={() => navigation.navigate('Breathing')}
      />
      <EntryCard
        title={t('meditation:title')}
        subtitle={t('meditation:guideCount', { count: GUIDE_IDS.length })}
        icon={Headphones}
        tint="purple"
        onPress={() => navigation.navigate('Meditations')}
      />
    </TileGrid>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '47%', gap: 0, padding: spacing.md + spacing.xxs },
});

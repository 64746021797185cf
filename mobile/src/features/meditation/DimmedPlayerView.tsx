import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { joinSpoken } from '../../components/joinText';
import { Column } from '../../components/Stack';
import { palettes } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';

const { background, textSecondary } = palettes.paper.dark;

type DimmedPlayerViewProps = { caption: string | null; onPress: () => void };

/** The caption alone, on a page that is dark in every theme. */
export function DimmedPlayerView({ caption, onPress }: DimmedPlayerViewProps): ReactElement {
  const { t } = useTranslation('meditation');
  const isFocused = useIsFocused();
  const hint = t('player.showControls');

  return (
    <Column isFlexible style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <AppPressable label={joinSpoken(caption, hint)} onPress={onPress} style={styles.content}>
        <AppText variant="title" align="center" color={textSecondary}>
          {caption}
        </AppText>
        <AppText variant="caption" align="center" color={textSecondary}>
          {hint}
        </AppText>
      </AppPressable>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: background },
  content: { flex: 1, justifyContent: 'center', gap: spacing.xxl, padding: spacing.xxl },
});

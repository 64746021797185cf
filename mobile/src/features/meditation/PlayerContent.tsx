import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { radius, spacing, typography } from '../../theme/tokens';
import { GuideCover } from './GuideCover';
import { useGuideSummary } from './useGuideSummary';
import type { MeditationPlayer } from './useMeditationPlayer';

/** Reserved below the cover, so that it keeps its size from one caption to the next. */
const CAPTION_LINE_COUNT = 6;

export function PlayerContent({ player }: { player: MeditationPlayer }): ReactElement {
  const { t } = useTranslation('meditation');
  const { guideId, caption, timer, isVoiceEnabled } = player;
  const { description } = useGuideSummary(guideId);

  return (
    <>
      <GuideCover guideId={guideId} iconSize={48} style={styles.cover}>
        <Row gap="sm" justify="center" isWrapping style={styles.badges}>
          {timer.status === 'paused' && <Badge label={t('player.paused')} />}
          {!isVoiceEnabled && <Badge label={t('player.captionsOnly')} />}
        </Row>
      </GuideCover>
      <Column gap="sm" justify="center" style={styles.caption}>
        <AppText variant="title" align="center">
          {caption ?? description}
        </AppText>
        {timer.status === 'idle' && isVoiceEnabled && (
          <AppText variant="caption" align="center">
            {t('player.voiceHint')}
          </AppText>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, minHeight: 170, borderRadius: radius.sheet },
  badges: { position: 'absolute', left: 0, right: 0, bottom: spacing.md },
  caption: {
    minHeight: CAPTION_LINE_COUNT * typography.title.lineHeight,
    paddingHorizontal: spacing.sm,
  },
});

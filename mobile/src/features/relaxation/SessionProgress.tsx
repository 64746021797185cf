import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { formatCountdownParts, SECONDS_PER_MINUTE } from '../../domain/time/seconds';
import { useFormatter } from '../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { SessionTimer } from './useSessionTimer';

export function SessionProgress({ timer }: { timer: SessionTimer }): ReactElement {
  const { t } = useTranslation('breathing');
  const { formatDuration } = useFormatter();
  const { elapsedSeconds, durationSeconds } = timer;
  const remainingSeconds = durationSeconds - elapsedSeconds;
  // Whole minutes, so that a screen reader is not interrupted each second.
  const duration = formatDuration(Math.ceil(remainingSeconds / SECONDS_PER_MINUTE));

  return (
    <Column
      accessible
      role="timer"
      aria-label={t('session.remaining', { duration })}
      gap="sm"
      justify="center"
      style={styles.container}
    >
      <ProgressBar progress={elapsedSeconds / durationSeconds} />
      <Row justify="space-between">
        <AppText variant="caption" style={styles.time}>
          {formatCountdownParts(elapsedSeconds).join(':')}
        </AppText>
        <AppText variant="caption" style={styles.time}>
          {`−${formatCountdownParts(remainingSeconds).join(':')}`}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE },
  time: { fontVariant: ['tabular-nums'] },
});

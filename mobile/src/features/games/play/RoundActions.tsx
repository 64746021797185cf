import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import type { GameState } from '../../../domain/games/gameState';

type RoundActionsProps = { state: GameState; onSkip: () => void; onEndPhase: () => void };

/** Each button keeps its position in every phase, so a double tap cannot reach the other one. */
export function RoundActions({
  state: { phase, limit },
  onSkip,
  onEndPhase,
}: RoundActionsProps): ReactElement {
  const { t } = useTranslation('games');
  const isAnswering = phase === 'answering';
  return (
    <Row gap="md">
      <Button
        variant="text"
        label={t('play.skip')}
        isDisabled={!isAnswering}
        onPress={onSkip}
        style={styles.button}
      />
      {limit.unit === 'rounds' && (
        <Button
          label={phase === 'preview' ? t('play.ready') : t('play.next')}
          isDisabled={isAnswering}
          onPress={onEndPhase}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});

import range from 'lodash/range';
import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { joinDetails } from '../../../components/joinText';
import { listExpectedDigits, type SequenceRecallRound } from '../../../domain/games/sequenceRecall';
import { BoardGrid } from './BoardGrid';
import { BoardLayout } from './BoardLayout';
import type { BoardProps } from './boardProps';
import { BoardTile } from './BoardTile';
import { CharacterSlots } from './CharacterSlots';

export function SequenceRecallBoard({
  round,
  phase,
  outcome,
  onAnswer,
}: BoardProps<SequenceRecallRound, number[]>): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const [enteredDigits, setEnteredDigits] = useState<number[]>([]);
  const { digits, direction } = round;
  const isPreview = phase === 'preview';
  const isDisabled = phase !== 'answering';
  const expectedDigits = listExpectedDigits(round);
  const answerDigits = outcome ? expectedDigits : enteredDigits;
  const directionLabel = t(`sequenceRecall.direction.${direction}`);

  function enterDigit(digit: number): void {
    const nextDigits = [...enteredDigits, digit];
    setEnteredDigits(nextDigits);
    if (nextDigits.length === digits.length) onAnswer(nextDigits);
  }

  function renderKey(digit: number): ReactElement {
    const text = String(digit);
    return (
      <BoardTile
        key={digit}
        label={text}
        text={text}
        disabled={isDisabled}
        onPress={() => enterDigit(digit)}
      />
    );
  }

  return (
    <BoardLayout
      phase={phase}
      outcome={outcome}
      prompt={isPreview ? t('sequenceRecall.preview') : t(`sequenceRecall.prompt.${direction}`)}
      spokenContent={isPreview ? `${digits.join(', ')}. ${directionLabel}` : undefined}
      spokenSolution={expectedDigits.join(', ')}
      controls={
        <View style={isDisabled && styles.disabled}>
          <BoardGrid columnCount={3} cellHeight={48}>
            {range(1, 10).map(renderKey)}
            <View />
            {renderKey(0)}
            <BoardTile
              label={t('common:actions.delete')}
              icon={Delete}
              disabled={isDisabled}
              onPress={() => setEnteredDigits(enteredDigits.slice(0, -1))}
            />
          </BoardGrid>
        </View>
      }
    >
      <CharacterSlots
        caption={directionLabel}
        characters={(isPreview ? digits : answerDigits).map(String)}
        slotCount={digits.length}
        isFilled={isDisabled}
      />
      {outcome === 'incorrect' && (
        <AppText align="center">{joinDetails(t('play.entry'), enteredDigits.join(' '))}</AppText>
      )}
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});

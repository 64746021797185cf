import xor from 'lodash/xor';
import Delete from 'lucide-react-native/icons/delete';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../components/Button';
import { joinSpoken } from '../../../components/joinText';
import { Row } from '../../../components/Stack';
import { isAcceptedWord, type WordScrambleRound } from '../../../domain/games/wordScramble';
import { BoardGrid } from './BoardGrid';
import { BoardLayout } from './BoardLayout';
import type { BoardProps } from './boardProps';
import { BoardTile } from './BoardTile';
import { CharacterSlots } from './CharacterSlots';

const MAX_COLUMN_COUNT = 5;

export function WordScrambleBoard({
  round,
  phase,
  outcome,
  onAnswer,
}: BoardProps<WordScrambleRound, string>): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const { word, letters, category } = round;
  const joinLetters = (indexes: number[]): string =>
    indexes.map((index) => letters[index]).join('');
  const isComplete = selectedIndexes.length === letters.length;
  const isDisabled = phase !== 'answering';
  const rowCount = Math.ceil(letters.length / MAX_COLUMN_COUNT);
  const categoryName = t(`wordScramble.categories.${category}`);

  // A complete word that is not accepted leaves the round open: it may be a real word off the list.
  function toggleLetter(index: number): void {
    const nextIndexes = xor(selectedIndexes, [index]);
    const enteredWord = joinLetters(nextIndexes);
    setSelectedIndexes(nextIndexes);
    if (isAcceptedWord(round, enteredWord)) onAnswer(enteredWord);
  }

  function replaceSelection(indexes: number[]): void {
    setSelectedIndexes(indexes);
    AccessibilityInfo.announceForAccessibility(
      joinSpoken(t('play.entry'), ...joinLetters(indexes)),
    );
  }

  const actionProps = { variant: 'outline', size: 'small', isDisabled } as const;

  return (
    <BoardLayout
      phase={phase}
      outcome={outcome}
      prompt={isComplete ? t('wordScramble.retry') : t('wordScramble.prompt')}
      spokenContent={`${categoryName}. ${joinSpoken(...letters)}`}
      spokenSolution={word.toLowerCase()}
      controls={
        <>
          <BoardGrid columnCount={Math.ceil(letters.length / rowCount)} cellHeight={64}>
            {letters.map((letter, index) => (
              <BoardTile
                key={index}
                role="checkbox"
                aria-checked={selectedIndexes.includes(index)}
                label={letter}
                text={letter}
                variant={selectedIndexes.includes(index) ? 'muted' : 'idle'}
                disabled={isDisabled}
                onPress={() => toggleLetter(index)}
              />
            ))}
          </BoardGrid>
          <Row gap="sm" justify="space-between" isWrapping>
            <Button
              {...actionProps}
              icon={Lightbulb}
              label={t('wordScramble.hint')}
              onPress={() => replaceSelection([letters.indexOf(word.charAt(0))])}
            />
            <Button
              {...actionProps}
              icon={Delete}
              label={isComplete && !outcome ? t('wordScramble.clear') : t('common:actions.delete')}
              onPress={() => replaceSelection(isComplete ? [] : selectedIndexes.slice(0, -1))}
            />
          </Row>
        </>
      }
    >
      <CharacterSlots
        caption={categoryName}
        characters={[...(outcome === 'skipped' ? word : joinLetters(selectedIndexes))]}
        slotCount={letters.length}
        isFilled={outcome !== null}
      />
    </BoardLayout>
  );
}

import { useMemo, type ReactElement } from 'react';
import { memoryGridRules } from '../../../domain/games/memoryGrid';
import { patternRules } from '../../../domain/games/pattern';
import { quickMathsRules } from '../../../domain/games/quickMaths';
import { sequenceRecallRules } from '../../../domain/games/sequenceRecall';
import { spotTheOddRules } from '../../../domain/games/spotTheOdd';
import { WORD_LISTS } from '../../../domain/games/words/wordLists';
import { createWordScrambleRules } from '../../../domain/games/wordScramble';
import { useLanguage } from '../../../i18n/LocaleProvider';
import { MemoryGridBoard } from '../boards/MemoryGridBoard';
import { PatternBoard } from '../boards/PatternBoard';
import { QuickMathsBoard } from '../boards/QuickMathsBoard';
import { SequenceRecallBoard } from '../boards/SequenceRecallBoard';
import { SpotTheOddBoard } from '../boards/SpotTheOddBoard';
import { WordScrambleBoard } from '../boards/WordScrambleBoard';
import { GameLayout, type GamePlayerProps } from './GameLayout';

function WordScramblePlayer(props: GamePlayerProps): ReactElement {
  const language = useLanguage();
  const rules = useMemo(() => createWordScrambleRules(WORD_LISTS[language]), [language]);
  return <GameLayout {...props} rules={rules} board={WordScrambleBoard} />;
}

/** Pairs the rules of `gameId` with its board. */
export function GamePlayer(props: GamePlayerProps): ReactElement {
  switch (props.gameId) {
    case 'memoryGrid':
      return <GameLayout {...props} rules={memoryGridRules} board={MemoryGridBoard} />;
    case 'quickMaths':
      return <GameLayout {...props} rules={quickMathsRules} board={QuickMathsBoard} />;
    case 'wordScramble':
      return <WordScramblePlayer {...props} />;
    case 'pattern':
      return <GameLayout {...props} rules={patternRules} board={PatternBoard} />;
    case 'sequenceRecall':
      return <GameLayout {...props} rules={sequenceRecallRules} board={SequenceRecallBoard} />;
    case 'spotTheOdd':
      return <GameLayout {...props} rules={spotTheOddRules} board={SpotTheOddBoard} />;
  }
}

import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { GameScreen } from '../../screens/games/GameScreen';
import { GamesScreen } from '../../screens/games/GamesScreen';

export const gameRoutes = {
  Games: GamesScreen,
  Game: GameScreen,
  PlusGame: withPlusGuard(GameScreen),
};

import { desc, eq, sql } from 'drizzle-orm';
import { gameResults } from '../../database/tables/study.tables';
import type { GameId } from '../../domain/games/gameCatalog';
import { putRecord } from '../../domain/records/changes';
import type { GameResult } from '../../domain/records/records';
import { useServices } from '../../services/ServicesContext';
import { useCommitChanges } from '../data/useCommitChanges';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

const RECENT_RESULT_COUNT = 5;

/** A game without a result has no key. */
export function useBestScores(): Partial<Record<GameId, number>> | undefined {
  return useDatabaseQuery({
    key: ['bestScores'],
    dependsOn: ['gameResult'],
    read: async (orm) => {
      const rows = await orm
        .select({ gameId: gameResults.gameId, score: sql<number>`max(${gameResults.score})` })
        .from(gameResults)
        .groupBy(gameResults.gameId);
      return Object.fromEntries(rows.map(({ gameId, score }) => [gameId, score]));
    },
  });
}

/** The latest results of a game, oldest first. */
export function useRecentResults(gameId: GameId): GameResult[] | undefined {
  return useDatabaseQuery({
    key: ['recentGameResults', gameId],
    dependsOn: ['gameResult'],
    read: async (orm) => {
      const results = await orm
        .select()
        .from(gameResults)
        .where(eq(gameResults.gameId, gameId))
        .orderBy(desc(gameResults.playedAt), desc(gameResults.id))
        .limit(RECENT_RESULT_COUNT);
      return results.reverse();
    },
  });
}

/** A score of 0 is not stored, so an abandoned game never becomes a personal best. */
export function useSaveScore(gameId: GameId): (score: number) => void {
  const { clock, generateId } = useServices();
  const commitChanges = useCommitChanges();
  return (score) => {
    if (score === 0) return;
    const playedAt = clock.getNow().toISOString();
    void commitChanges([putRecord('gameResult', { id: generateId(), gameId, score, playedAt })]);
  };
}

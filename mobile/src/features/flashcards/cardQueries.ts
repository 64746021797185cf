import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  lt,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { isOneOf } from '../../database/rows';
import { cards, decks } from '../../database/tables/study.tables';
import { buildSearchPatterns } from '../../domain/flashcards/buildSearchPatterns';
import { countAvailableNewCards, type DeckSummary } from '../../domain/flashcards/reviewLoad';
import type { Card } from '../../domain/records/records';
import type { LocalDate } from '../../domain/time/localDate';

export const CARD_PAGE_SIZE = 50;
export const MAX_REVIEW_SIZE = 100;

const isReviewed = isNotNull(cards.firstReviewedOn);
const isUnreviewed = isNull(cards.firstReviewedOn);

function isDue(today: LocalDate): SQL | undefined {
  return and(isReviewed, lte(cards.dueOn, today));
}

function countCardsWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(${cards.deckId}) filter (where ${condition})`;
}

function containsText(searchText: string): SQL | undefined {
  const { prefilter, exact } = buildSearchPatterns(searchText);
  const sides = [cards.front, cards.back];
  return or(...sides.map((side) => sql`(${side} glob ${prefilter} and ${side} glob ${exact})`));
}

/** Without `deckId`, every deck, in order of creation. The counts come from an index alone. */
export async function readDeckSummaries(
  orm: Orm,
  today: LocalDate,
  deckId?: string,
): Promise<DeckSummary[]> {
  return orm
    .select({
      deck: decks,
      cardCount: count(cards.deckId),
      dueCount: countCardsWhere(isDue(today)),
      unreviewedCount: countCardsWhere(isUnreviewed),
      firstReviewedTodayCount: countCardsWhere(eq(cards.firstReviewedOn, today)),
      earliestDueOn: sql<LocalDate | null>`min(${cards.dueOn}) filter (where ${isReviewed})`,
    })
    .from(decks)
    .leftJoin(cards, eq(cards.deckId, decks.id))
    .where(deckId ? eq(decks.id, deckId) : undefined)
    .groupBy(decks.id)
    .orderBy(decks.id);
}

/** At most `MAX_REVIEW_SIZE` cards: the due ones, earliest first, then each deck's new ones. */
export async function readReviewQueue(
  orm: Orm,
  today: LocalDate,
  deckId?: string,
): Promise<Card[]> {
  const summaries = await readDeckSummaries(orm, today, deckId);
  const deckIds = summaries.map(({ deck }) => deck.id);
  const queue = await orm
    .select()
    .from(cards)
    .where(and(isOneOf(cards.deckId, deckIds), isDue(today)))
    .orderBy(cards.dueOn, cards.id)
    .limit(MAX_REVIEW_SIZE);

  for (const summary of summaries) {
    const newCount = Math.min(countAvailableNewCards(summary), MAX_REVIEW_SIZE - queue.length);
    if (newCount === 0) continue;
    const newCards = await orm
      .select()
      .from(cards)
      .where(and(eq(cards.deckId, summary.deck.id), isUnreviewed))
      .orderBy(cards.id)
      .limit(newCount);
    queue.push(...newCards);
  }
  return queue;
}

/** At most `MAX_REVIEW_SIZE` cards that were reviewed before, the least well known first. */
export async function readPracticeQueue(orm: Orm, deckId?: string): Promise<Card[]> {
  return orm
    .select(getTableColumns(cards))
    .from(cards)
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .where(and(isReviewed, deckId ? eq(cards.deckId, deckId) : undefined))
    .orderBy(cards.intervalDays, cards.ease, cards.id)
    .limit(MAX_REVIEW_SIZE);
}

/** Newest first. `beforeId` is the id of the previous page's last card. */
export async function readCardPage(
  orm: Orm,
  { deckId, searchText, beforeId }: { deckId: string; searchText?: string; beforeId?: string },
): Promise<Card[]> {
  return orm
    .select()
    .from(cards)
    .where(
      and(
        eq(cards.deckId, deckId),
        beforeId ? lt(cards.id, beforeId) : undefined,
        searchText ? containsText(searchText) : undefined,
      ),
    )
    .orderBy(desc(cards.id))
    .limit(CARD_PAGE_SIZE);
}

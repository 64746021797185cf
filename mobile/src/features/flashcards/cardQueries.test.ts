import range from 'lodash/range';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { createCard } from '../../domain/flashcards/createCard';
import {
  CARD_PAGE_SIZE,
  MAX_REVIEW_SIZE,
  readCardPage,
  readDeckSummaries,
  readReviewQueue,
} from './cardQueries';

const today = '2027-03-10';
const deck = buildTestRecord('deck');
const firstReviewedOn = '2027-02-01';

async function createOrm(records) {
  return (await createTestDatabase(records)).database.orm;
}

function buildCards(cardCount: number, fields = {}) {
  return range(cardCount).map((index) =>
    buildTestRecord('card', { ...fields, id: `card-${String(index).padStart(3, '0')}` }),
  );
}

function listIds(cards) {
  return cards.map(({ id }) => id);
}

describe('readDeckSummaries', () => {
  it('counts the cards of a deck by state', async () => {
    const orm = await createOrm([
      deck,
      buildTestRecord('card', { id: 'new', dueOn: '2027-01-01' }),
      buildTestRecord('card', { id: 'due', firstReviewedOn, dueOn: '2027-03-08' }),
      buildTestRecord('card', { id: 'later', firstReviewedOn: today, dueOn: '2027-03-11' }),
    ]);

    expect(await readDeckSummaries(orm, today)).toMatchObject([
      {
        cardCount: 3,
        dueCount: 1,
        unreviewedCount: 1,
        firstReviewedTodayCount: 1,
        earliestDueOn: '2027-03-08',
      },
    ]);
  });

  it('includes a deck without cards', async () => {
    expect(await readDeckSummaries(await createOrm([deck]), today)).toMatchObject([
      { deck: { id: deck.id }, cardCount: 0, unreviewedCount: 0, earliestDueOn: null },
    ]);
  });
});

describe('readReviewQueue', () => {
  it('lists due cards, earliest first, before new cards', async () => {
    const orm = await createOrm([
      deck,
      buildTestRecord('card', { id: 'new' }),
      buildTestRecord('card', { id: 'today', firstReviewedOn }),
      buildTestRecord('card', { id: 'yesterday', firstReviewedOn, dueOn: '2027-03-09' }),
    ]);

    expect(listIds(await readReviewQueue(orm, today))).toEqual(['yesterday', 'today', 'new']);
  });

  it('omits a card that is due tomorrow', async () => {
    const orm = await createOrm([deck, ...buildCards(1, { firstReviewedOn, dueOn: '2027-03-11' })]);

    expect(await readReviewQueue(orm, today)).toEqual([]);
  });

  it('selects the 20 oldest new cards of each deck', async () => {
    const cards = buildCards(25);
    const orm = await createOrm([
      deck,
      ...cards,
      buildTestRecord('deck', { id: 'otherDeck' }),
      buildTestRecord('card', { id: 'otherCard', deckId: 'otherDeck' }),
    ]);

    expect(listIds(await readReviewQueue(orm, today))).toEqual([
      ...listIds(cards.slice(0, 20)),
      'otherCard',
    ]);
  });

  it('omits the cards of other decks when given a deckId', async () => {
    const orm = await createOrm([
      deck,
      buildTestRecord('deck', { id: 'otherDeck' }),
      buildTestRecord('card', { deckId: 'otherDeck', firstReviewedOn }),
    ]);

    expect(await readReviewQueue(orm, today, deck.id)).toEqual([]);
  });

  it('omits a card whose deck is deleted', async () => {
    const orm = await createOrm(buildCards(1, { firstReviewedOn }));

    expect(await readReviewQueue(orm, today)).toEqual([]);
  });

  it('stops at MAX_REVIEW_SIZE', async () => {
    const dueCards = buildCards(MAX_REVIEW_SIZE + 1, { firstReviewedOn });
    const orm = await createOrm([deck, ...dueCards, buildTestRecord('card', { id: 'new' })]);

    expect(await readReviewQueue(orm, today)).toHaveLength(MAX_REVIEW_SIZE);
  });
});

describe('readCardPage', () => {
  async function searchCard(text: { front?: string; back?: string }, searchText: string) {
    const card = createCard({ id: 'card', deckId: deck.id, front: '1', back: '2', ...text }, today);
    const orm = await createOrm([buildTestRecord('card', card)]);
    return readCardPage(orm, { deckId: deck.id, searchText });
  }

  it('pages through every card once, newest first', async () => {
    const cards = buildCards(CARD_PAGE_SIZE + 3);
    const orm = await createOrm(cards);

    const firstPage = await readCardPage(orm, { deckId: deck.id });
    const secondPage = await readCardPage(orm, { deckId: deck.id, beforeId: firstPage.at(-1).id });

    expect(listIds([...firstPage, ...secondPage])).toEqual(listIds(cards).reverse());
  });

  it.each([
    ['Élève', 'eleve'],
    ['eleve', ' ÉLÈVE '],
    ['e\u0301le\u0300ve', 'élève'],
    ['Żółw', 'zolw'],
    ['Tiếng Việt', 'tieng viet'],
    ['Ёлка', 'елк'],
    ['λόγος', 'ΛΟΓΟΣ'],
    ['한국어', '국'],
    ['100%', '0%'],
    ['a_b', '_'],
    ['x[i]^2 * y - z?', '[i]^2 * y - z?'],
  ])('finds %s by "%s"', async (front, searchText) => {
    expect(await searchCard({ front }, searchText)).toHaveLength(1);
  });

  it('searches the back', async () => {
    expect(await searchCard({ back: 'Tortoise' }, 'tort')).toHaveLength(1);
  });

  it.each(['%', '_', '*', '?', '[a-z]'])('does not read %s as a wildcard', async (searchText) => {
    expect(await searchCard({ front: 'chat' }, searchText)).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { enterText, EXPIRED_TRIAL, pressButton, renderApp } from '../../../test/renderApp';
import { commitChanges } from '../../database/commitChanges';
import { updateRecord } from '../../domain/records/changes';

const deck = buildTestRecord('deck');
const firstCard = buildTestRecord('card', { id: 'card-1' });
const secondCard = buildTestRecord('card', { id: 'card-2', front: 'élève', back: 'pupil' });
const records = [deck, firstCard, secondCard];

async function rateCard(ratingLabel: string) {
  await pressButton('Show answer');
  await pressButton(new RegExp(`^${ratingLabel}`));
}

describe('a review', () => {
  const route = ['CardReview', {}];

  it('hides the back at first', async () => {
    await renderApp({ route, records });

    await screen.findByText('chat');

    expect(screen.queryByText('cat')).toBeNull();
  });

  it('shows the interval on each button', async () => {
    const card = buildTestRecord('card', { intervalDays: 3, firstReviewedOn: '2027-03-01' });
    await renderApp({ route, records: [deck, card] });

    await pressButton('Show answer');

    for (const name of ['Again, 1 day', 'Hard, 4 days', 'Good, 8 days', 'Easy, 10 days']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('returns a card rated Again at the end', async () => {
    await renderApp({ route, records });

    await rateCard('Again');
    await rateCard('Good');

    expect(screen.getByText('chat')).toBeOnTheScreen();
  });

  it.each([0, 1, 30])(
    'keeps 1 day after Again and Good on a card with interval %i',
    async (intervalDays) => {
      const firstReviewedOn = intervalDays > 0 ? '2027-01-01' : null;
      const card = buildTestRecord('card', { intervalDays, firstReviewedOn });
      const { readRecords } = await renderApp({ route, records: [deck, card] });

      await rateCard('Again');
      await rateCard('Good');

      expect(await readRecords('card')).toMatchObject([{ intervalDays: 1, dueOn: '2027-03-11' }]);
    },
  );

  it('offers only Again and Good for a repeated card', async () => {
    await renderApp({ route, records: [deck, firstCard] });
    await rateCard('Again');

    await pressButton('Show answer');

    expect(screen.getAllByRole('button', { name: /days?$/ })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Good, 1 day' })).toBeOnTheScreen();
  });

  it('keeps the schedule of Again when the answer to its repeat is undone', async () => {
    const { readRecords } = await renderApp({ route, records: [deck, firstCard] });
    await rateCard('Again');
    await rateCard('Good');

    await pressButton('Undo last answer');

    expect(await readRecords('card')).toMatchObject([{ intervalDays: 1, dueOn: '2027-03-11' }]);
  });

  it('shows an edit of the current card', async () => {
    await renderApp({ route, records });

    await pressButton('Edit card');
    await enterText('Front', 'le chat');
    await pressButton('Save');

    expect(await screen.findByText('le chat')).toBeOnTheScreen();
  });

  it('continues without a card that is deleted', async () => {
    await renderApp({ route, records });

    await pressButton('Edit card');
    await pressButton('Delete');

    expect(await screen.findByText('élève')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('restores the card and its schedule on Undo', async () => {
    const { readRecords } = await renderApp({ route, records });
    await rateCard('Easy');

    await pressButton('Undo last answer');

    expect(screen.getByText('chat')).toBeOnTheScreen();
    expect(await readRecords('card')).toMatchObject([firstCard.fields, secondCard.fields]);
  });

  it('ends with the card count and the next review date', async () => {
    await renderApp({ route, records });

    await rateCard('Easy');
    await rateCard('Easy');

    expect(await screen.findByText(/through 2 cards\.\sNext review: 14 March/)).toBeOnTheScreen();
  });

  it('offers to continue with cards that were not in its queue', async () => {
    const { database, services } = await renderApp({
      route,
      records: [buildTestRecord('deck', { newCardsPerDay: 1 }), firstCard, secondCard],
    });
    await screen.findByText('1 of 1');
    const limitChange = updateRecord('deck', deck.id, { newCardsPerDay: 5 });
    await commitChanges(database, [limitChange], services.clock.getNow());

    await rateCard('Good');
    await pressButton('Keep going');

    expect(await screen.findByText('élève')).toBeOnTheScreen();
  });

  it('returns to the card when its answer cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { services } = await renderApp({ route, records });
    services.sqlite.setReadOnly(true);

    await rateCard('Good');

    expect(await screen.findByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByText('chat')).toBeOnTheScreen();
  });
});

describe('practice', () => {
  const route = ['Deck', { deckId: deck.id }];
  const schedule = { dueOn: '2027-03-14', firstReviewedOn: '2027-03-01' };
  const cards = [
    buildTestRecord('card', { ...schedule, id: 'card-1', intervalDays: 20 }),
    buildTestRecord('card', { ...schedule, id: 'card-2', intervalDays: 4, front: 'élève' }),
  ];

  it('starts with the card that has the shortest interval', async () => {
    await renderApp({ route, records: [deck, ...cards] });

    await pressButton('Practise anyway');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('élève')).toBeOnTheScreen();
  });

  it('changes no schedule', async () => {
    const { readRecords } = await renderApp({ route, records: [deck, ...cards] });

    await pressButton('Practise anyway');
    for (const ratingLabel of ['Again', 'Good', 'Good']) await rateCard(ratingLabel);

    expect(await readRecords('card')).toMatchObject(cards.map(({ fields }) => fields));
  });
});

describe('a deck', () => {
  const route = ['Deck', { deckId: deck.id }];

  it('opens after it is created', async () => {
    await renderApp({ route: ['Flashcards'] });

    await pressButton('New deck');
    await enterText('Name', 'French');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'French' })).toBeOnTheScreen();
  });

  it('stores several cards from one editor', async () => {
    const { readRecords } = await renderApp({ route, records: [deck] });

    await pressButton('Add cards');
    for (const front of ['un', 'deux']) {
      await enterText('Front', front);
      await enterText('Back', 'a number');
      await pressButton('Save and add another');
    }

    expect(await readRecords('card')).toMatchObject([{ front: 'un' }, { front: 'deux' }]);
  });

  it('lists only the cards that match the search', async () => {
    await renderApp({ route, records });

    await enterText('Search cards', 'ELEVE');

    expect(await screen.findByText('pupil')).toBeOnTheScreen();
    expect(screen.queryByText('chat')).toBeNull();
  });

  it('keeps the schedule of an edited card', async () => {
    const card = buildTestRecord('card', { intervalDays: 8, firstReviewedOn: '2027-03-01' });
    const { readRecords } = await renderApp({ route, records: [deck, card] });

    await pressButton(/^chat,/);
    await enterText('Front', 'le chat');
    await pressButton('Save');

    expect(await readRecords('card')).toMatchObject([{ ...card.fields, front: 'le chat' }]);
  });

  it('stores a changed limit of new cards', async () => {
    const { readRecords } = await renderApp({ route, records });

    await pressButton('Edit deck');
    await pressButton('Decrease: New cards');
    await pressButton('Save');

    expect(await readRecords('deck')).toMatchObject([{ newCardsPerDay: 15 }]);
  });

  it('is deleted with its cards', async () => {
    const { readRecords } = await renderApp({ route, records });

    await pressButton('Edit deck');
    await pressButton('Delete');
    await pressButton('Delete deck');

    expect([await readRecords('deck'), await readRecords('card')]).toEqual([[], []]);
  });

  it('opens a card after Plus has ended', async () => {
    await renderApp({ route, records, account: EXPIRED_TRIAL });

    await pressButton(/^chat,/);

    expect(await screen.findByDisplayValue('cat')).toBeOnTheScreen();
  });

  it('stores no edit after Plus has ended', async () => {
    const { readRecords } = await renderApp({ route, records, account: EXPIRED_TRIAL });

    await pressButton(/^chat,/);
    await enterText('Front', 'le chat');
    await pressButton('Save');

    expect(await readRecords('card')).toMatchObject([firstCard.fields, secondCard.fields]);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  enterText,
  EXPIRED_TRIAL,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { houses } from '../../database/tables/house.tables';

const milk = buildTestRecord('shoppingItem');
const curry = buildTestRecord('meal', {
  id: '2027-03-10_dinner',
  ingredients: 'Lentils\nMilk\nSalt',
});
const februaryBudget = buildTestRecord('budget', { id: '2027-02', month: '2027-02' });
const groceries = buildTestRecord('budgetEntry', { note: 'Groceries', amountCents: 13_760 });
const gift = { isIncome: true, category: 'gift', amountCents: 5_000 };
const walk = buildTestRecord('movement', { minutes: 85 });
const account = { currency: 'EUR' };

describe('More', () => {
  it.each([
    'Meals, Tonight: Lentil curry',
    'Shopping, 1 thing to get',
    'Budget, €212.40 left',
    'Movement, 85 min this week',
  ])('shows the tile "%s"', async (name) => {
    await renderApp({
      route: ['Tabs', { screen: 'More' }],
      account,
      records: [milk, curry, februaryBudget, groceries, walk],
    });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('formats the budget in the currency chosen in Settings', async () => {
    await renderApp({ route: ['Tabs', { screen: 'More' }], account, records: [groceries] });
    await pressButton('Settings');

    await pressButton('Currency, EUR');
    await pressControl('radio', /GBP$/);
    await pressButton('Back');

    expect(await screen.findByText('£137.60 spent')).toBeOnTheScreen();
  });
});

describe('shopping', () => {
  const route = ['Shopping'];

  async function submitItem(text: string) {
    await enterText('New item', text);
    await performAction(() =>
      fireEvent(screen.getByLabelText('New item'), 'submitEditing', { nativeEvent: { text } }),
    );
  }

  it('adds an item with the return key', async () => {
    await renderApp({ route });

    await submitItem('Eggs');

    expect(await screen.findByRole('checkbox', { name: 'Eggs' })).not.toBeChecked();
  });

  it('clears the field after an item is added', async () => {
    await renderApp({ route });

    await submitItem('Eggs');

    expect(screen.getByLabelText('New item')).toHaveDisplayValue('');
  });

  it('lists pasted lines in their order', async () => {
    await renderApp({ route });

    await enterText('New item', '- Rice\n- Eggs');

    const checkboxes = await screen.findAllByRole('checkbox');
    expect(checkboxes.map(({ props }) => props.accessibilityLabel)).toEqual(['Rice', 'Eggs']);
  });

  it('keeps a line that is too long in the field', async () => {
    await renderApp({ route });
    await enterText('New item', 'x'.repeat(121));

    await pressButton('Add to the list');

    expect(screen.getByText(/room for 120 characters, and one has 121/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New item')).toHaveDisplayValue('x'.repeat(121));
  });

  it('clears only the checked items of its own list', async () => {
    const { readRecords } = await renderApp({
      route,
      records: [
        milk,
        buildTestRecord('shoppingItem', { id: 'eggs', text: 'Eggs' }),
        buildTestRecord('shoppingItem', { id: 'houseMilk', houseId: 'house', checked: true }),
      ],
    });
    await pressControl('checkbox', 'Milk');

    await pressButton('Clear ticked');

    expect(await readRecords('shoppingItem')).toMatchObject([{ id: 'eggs' }, { id: 'houseMilk' }]);
  });

  it('renames an item', async () => {
    await renderApp({ route, records: [milk] });
    await pressButton('Edit: Milk');

    await enterText('Item', 'Oat milk');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Oat milk' })).toBeOnTheScreen();
  });
});

describe('budget', () => {
  const route = ['Budget'];
  const records = [februaryBudget, groceries];

  it('carries an earlier limit forward', async () => {
    await renderApp({ route, account, records });

    expect(
      await screen.findByRole('button', {
        name: /^Left of €350.00, €212.40, About €9.65 a day, 39% used/,
      }),
    ).toBeOnTheScreen();
  });

  it('keeps the limit of earlier months when it changes', async () => {
    const { readRecords } = await renderApp({ route, account, records });
    await pressButton(/Change the limit$/);

    await enterText('Amount (EUR)', '400');
    await pressButton('Save');

    expect(await readRecords('budget')).toMatchObject([
      { month: '2027-02', limitCents: 35_000 },
      { month: '2027-03', limitCents: 40_000 },
    ]);
  });

  it('states the amount above the limit', async () => {
    await renderApp({
      route,
      account,
      records: [februaryBudget, buildTestRecord('budgetEntry', { amountCents: 36_200 })],
    });

    expect(
      await screen.findByRole('button', { name: /^Over €350.00 by, €12.00/ }),
    ).toBeOnTheScreen();
  });

  it('stores income under an income category', async () => {
    const { readRecords } = await renderApp({ route: ['BudgetEntryEditor', {}], account });

    await pressControl('radio', 'Income');
    await enterText('Amount (EUR)', '7,45');
    await pressButton('Save');

    expect(await readRecords('budgetEntry')).toMatchObject([
      { amountCents: 745, isIncome: true, category: 'job', date: '2027-03-10' },
    ]);
  });

  it('dates a new entry in the visible month', async () => {
    const { readRecords } = await renderApp({ route, account });
    await pressButton('Previous month');
    await pressButton('New entry');

    await enterText('Amount (EUR)', '5');
    await pressButton('Save');

    expect(await readRecords('budgetEntry')).toMatchObject([{ date: '2027-02-28' }]);
  });

  it('states the share of a category in the spending of the month', async () => {
    const busPass = buildTestRecord('budgetEntry', {
      id: 'busPass',
      category: 'travel',
      amountCents: 3_440,
    });
    await renderApp({ route, account, records: [groceries, busPass] });

    await pressButton('Travel, €34.40');

    expect(await screen.findByText('20% of what you spent')).toBeOnTheScreen();
  });

  it('adds an entry to the open category', async () => {
    await renderApp({ route, account, records: [buildTestRecord('budgetEntry', gift)] });
    await pressButton('Gift, €50.00');

    await pressButton('New entry');

    expect(await screen.findByRole('radio', { name: 'Gift' })).toBeChecked();
  });

  describe('history', () => {
    const decemberEntries = [
      buildTestRecord('budgetEntry', { id: 'first', date: '2026-12-01', amountCents: 1_000 }),
      buildTestRecord('budgetEntry', { id: 'last', date: '2026-12-31', amountCents: 250 }),
      buildTestRecord('budgetEntry', { ...gift, id: 'gift', date: '2026-12-24' }),
    ];

    it('totals the spending and the income of each month', async () => {
      await renderApp({ route, account, records: [groceries, ...decemberEntries] });

      await pressButton('Month by month');

      const rows = await screen.findAllByRole('button', { name: /spent/ });
      expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
        'March 2027, €137.60 spent',
        'December 2026, €12.50 spent · €50.00 came in',
      ]);
    });

    it('opens the entry editor from its empty state', async () => {
      await renderApp({ route, account });
      await pressButton('Month by month');
      await screen.findByText('Nothing noted yet');

      await pressButton('Add an entry');

      expect(await screen.findByLabelText('Amount (EUR)')).toBeOnTheScreen();
    });

    it('opens the selected month', async () => {
      await renderApp({ route, account, records: decemberEntries });
      await pressButton('Month by month');

      await pressButton(/^December 2026,/);

      expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    });
  });

  it.each([
    ['1,234', /could be thousands or decimals/],
    ['0', 'Amounts start at €0.01.'],
    ['100000', 'Amounts go up to €99,999.00.'],
    ['-3', 'Write the amount without a minus sign.'],
  ])('keeps the amount %s in the field and names the cause', async (text, expectedMessage) => {
    await renderApp({ route: ['BudgetEntryEditor', {}], account });

    await enterText('Amount (EUR)', text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount (EUR)')).toHaveDisplayValue(text);
  });
});

describe('meals', () => {
  const route = ['Meals'];

  it('opens the dinner of today from the empty state', async () => {
    await renderApp({ route });

    await pressButton('Plan tonight');

    expect(await screen.findByRole('heading', { name: 'Dinner · Today' })).toBeOnTheScreen();
  });

  it('fills a meal and its ingredients from a suggestion', async () => {
    await renderApp({ route, records: [curry] });
    await pressButton(/^Lunch, Friday/);

    await pressButton('Suggestion: Lentil curry');

    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Lentil curry');
    expect(screen.getByLabelText(/^Ingredients/)).toHaveDisplayValue(curry.fields.ingredients);
  });

  it('keeps ingredients readable after Plus has expired', async () => {
    await renderApp({ route, records: [curry], account: EXPIRED_TRIAL });

    await pressButton(/^Shop for the week,/);

    expect(await screen.findByText('Lentils')).toBeOnTheScreen();
  });

  it('copies the previous week', async () => {
    await renderApp({ route, records: [curry] });
    await pressButton('Next week');

    await pressButton(/^Copy last week,/);

    expect(
      await screen.findByRole('button', { name: /^Dinner, Wednesday,? 17 March, Lentil curry/ }),
    ).toBeOnTheScreen();
  });

  it('adds the ingredients of one meal to the shopping list', async () => {
    const { readRecords } = await renderApp({ route, records: [curry] });
    await pressButton(/^Dinner, Wednesday/);

    await pressControl('checkbox', 'Add to my shopping list');
    await pressButton('Save');

    expect(await readRecords('shoppingItem')).toHaveLength(3);
  });

  it('adds the selected ingredients of the week to the shopping list', async () => {
    const { readRecords } = await renderApp({ route, records: [curry, milk] });
    await pressButton(/^Shop for the week,/);

    await pressControl('checkbox', /^Salt,/);
    await pressButton('Add 1 item');

    const items = await readRecords('shoppingItem');
    expect(items.map(({ text }) => text).sort()).toEqual(['Lentils', 'Milk']);
  });

  it('adds the ingredients of the week to the house list', async () => {
    const house = {
      id: 'house',
      name: 'Elm Street',
      joinCode: 'K7M4QX',
      ownerId: 'account',
      currency: 'EUR',
      members: [],
    };
    const { readRecords } = await renderApp({
      route,
      records: [curry],
      prepare: async ({ database }) => database.orm.insert(houses).values(house),
    });
    await pressButton(/^Shop for the week,/);

    await pressControl('radio', 'House list');
    await pressButton('Add 3 items');

    const items = await readRecords('shoppingItem');
    expect(items.map(({ houseId }) => houseId)).toEqual(['house', 'house', 'house']);
  });

  it('does not select an ingredient that is on the house list', async () => {
    const houseMilk = buildTestRecord('shoppingItem', { houseId: 'house' });
    await renderApp({ route, records: [curry, houseMilk] });

    await pressButton(/^Shop for the week,/);

    expect(await screen.findByRole('button', { name: 'Add 2 items' })).toBeOnTheScreen();
  });
});

describe('movement', () => {
  const route = ['Movement'];

  it('charts an entry after three taps', async () => {
    await renderApp({ route });

    await pressButton('Add: Swim');
    await pressControl('radio', '45 min');
    await pressButton('Save');

    expect(
      await screen.findByRole('img', { name: 'Minutes per day, Wednesday 45 min' }),
    ).toBeOnTheScreen();
  });

  it('prefills the minutes of the latest entry of the kind', async () => {
    await renderApp({ route, records: [walk] });

    await pressButton('Add: Walk');

    expect(await screen.findByLabelText('Minutes')).toHaveDisplayValue('85');
  });

  it('totals a whole week that is longer than a history page', async () => {
    const records = Array.from({ length: 50 }, (_, index) =>
      buildTestRecord('movement', {
        id: `walk-${index}`,
        date: `2027-03-0${1 + (index % 7)}`,
        minutes: 1,
      }),
    );

    await renderApp({ route, records });

    expect(await screen.findByText('50 min')).toBeOnTheScreen();
  });
});

describe.each([
  { routeName: 'Shopping', record: milk, rowName: 'Edit: Milk' },
  { routeName: 'Budget', record: groceries, rowName: /^Groceries,/ },
  { routeName: 'Budget', record: februaryBudget, rowName: /Change the limit$/ },
  { routeName: 'Meals', record: curry, rowName: /^Dinner, Wednesday/ },
  { routeName: 'Movement', record: walk, rowName: /^Walk, Today/ },
])('deleting a $record.entityType', ({ routeName, record, rowName }) => {
  it('is reverted by Undo', async () => {
    const { readRecords } = await renderApp({ route: [routeName], records: [record] });
    await pressButton(rowName);

    await pressButton('Delete');
    expect(await readRecords(record.entityType)).toEqual([]);

    await pressButton('Undo');
    expect(await readRecords(record.entityType)).toMatchObject([record.fields]);
  });
});

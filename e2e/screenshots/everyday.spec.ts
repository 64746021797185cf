import type { Page } from '@playwright/test';
import { buildRecords } from '../../dev/fixtures/fixtureRecord';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { listCategories } from '../../mobile/src/domain/budget/categories';
import { MEAL_SLOTS } from '../../mobile/src/domain/meals/mealPlan';
import { MOVEMENT_KINDS } from '../../mobile/src/domain/movement/movements';
import { buildMealId } from '../../mobile/src/domain/records/naturalIds';
import { listDates } from '../../mobile/src/domain/time/localDate';
import {
  findButton,
  findField,
  findText,
  openSettings,
  openTab,
  pressButton,
  selectOption,
  setNow,
  toggleCheckbox,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { seedHouse } from '../support/house';
import { expect, sampleTerm, test } from '../support/test';

async function openTool(page: Page, title: string) {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title},`));
}

/** Captures a tool once `expectedText` is on it, then returns to More. */
async function captureTool(page: Page, title: string, expectedText: string, name: string) {
  await openTool(page, title);
  await expect(findText(page, expectedText)).toBeVisible();
  await captureScreen(page, name);
  await pressButton(page, 'Back');
}

test('More, shopping and the currency', async ({ server, createAccount, openApp }) => {
  const account = await createAccount({ records: sampleTerm });
  await seedHouse(server, account);
  const page = await openApp({ account });
  await openTab(page, 'More');
  await expect(findButton(page, 'Budget, €212.40 left')).toBeVisible();
  await captureScreen(page, 'more');

  await openTool(page, 'Shopping');
  await expect(findText(page, 'Spinach')).toBeVisible();
  await captureScreen(page, 'shopping');
  await pressButton(page, 'Edit: Spinach');
  await expect(findField(page, 'Item')).toBeVisible();
  await captureScreen(page, 'shopping-item-editor');
  await pressButton(page, 'Close');
  for (const text of ['Red lentils', 'Coconut milk', 'Spinach', 'Index cards']) {
    await toggleCheckbox(page, text);
  }
  await expect(findText(page, 'That’s everything on the list.')).toBeVisible();
  await captureScreen(page, 'shopping-all-checked');
  await pressButton(page, 'Back');

  await openSettings(page);
  await pressButton(page, 'Currency, EUR');
  await captureScreen(page, 'currency-picker');
});

test('budget', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm, accountFields: { theme: 'blush' } });
  await openTool(page, 'Budget');
  await expect(findText(page, '€212.40')).toBeVisible();
  await captureScreen(page, 'budget');
  await pressButton(page, 'Food, €74.20');
  await expect(findButton(page, /^Coffee with Ana/)).toBeVisible();
  await captureScreen(page, 'budget-category');
  await pressButton(page, 'Back');

  await pressButton(page, 'Month by month');
  await expect(findText(page, 'February 2027')).toBeVisible();
  await captureScreen(page, 'budget-history');
  await pressButton(page, 'Close');

  await pressButton(page, /Change the limit$/);
  await expect(findField(page, 'Amount (EUR)')).toHaveValue('350');
  await captureScreen(page, 'budget-limit-editor');
  await pressButton(page, 'Close');

  await pressButton(page, 'New entry');
  await findField(page, 'Amount (EUR)').fill('1,234');
  await pressButton(page, 'Save');
  await expect(findText(page, /^That could be thousands/)).toBeVisible();
  await captureScreen(page, 'budget-entry-invalid');
  await findField(page, 'Amount (EUR)').fill('240');
  await selectOption(page, 'Home');
  await captureScreen(page, 'budget-entry-editor');
  await pressButton(page, 'Save');
  await expect(findText(page, '€27.60')).toBeVisible();
  await captureScreen(page, 'budget-over-limit');
});

test('meals and movement', async ({ server, createAccount, openApp }) => {
  const account = await createAccount({ records: sampleTerm });
  await seedHouse(server, account);
  const page = await openApp({ account });
  await openTool(page, 'Meals');
  await expect(findText(page, 'Lentil curry')).toBeVisible();
  await captureScreen(page, 'meals');
  await pressButton(page, /^Dinner, Saturday/);
  await expect(findField(page, 'Meal')).toBeVisible();
  await captureScreen(page, 'meal-suggestions');
  await pressButton(page, 'Suggestion: Pesto pasta');
  await captureScreen(page, 'meal-editor');
  await pressButton(page, 'Save');
  await pressButton(page, /^Shop for the week/);
  await expect(findText(page, 'Cheddar')).toBeVisible();
  await captureScreen(page, 'meal-ingredients');
  await pressButton(page, 'Close');
  await pressButton(page, 'Previous week');
  await expect(findText(page, 'Fish tacos')).toBeVisible();
  await pressButton(page, /^Shop for the week/);
  await expect(findText(page, 'No ingredients yet')).toBeVisible();
  await captureScreen(page, 'meal-ingredients-empty');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openTool(page, 'Movement');
  await expect(findText(page, 'across 3 days')).toBeVisible();
  await captureScreen(page, 'movement');
  await pressButton(page, 'Add: Swim');
  await expect(findField(page, 'Minutes')).toBeVisible();
  await captureScreen(page, 'movement-editor');
});

test('empty everyday tools', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'More');
  await expect(findButton(page, 'Shopping, Nothing to get')).toBeVisible();
  await captureScreen(page, 'more-empty');

  await captureTool(page, 'Meals', 'What’s for dinner?', 'meals-empty');
  await captureTool(page, 'Shopping', 'Start a list', 'shopping-empty');
  await captureTool(page, 'Budget', 'Nothing noted this month', 'budget-empty');
  await captureTool(page, 'Movement', 'Add movement', 'movement-empty');
  await openTool(page, 'Budget');
  await pressButton(page, 'Month by month');
  await expect(findText(page, 'Nothing noted yet')).toBeVisible();
  await captureScreen(page, 'budget-history-empty');
});

test('very full everyday tools with long texts', async ({ openApp }) => {
  const text = 'Slow-roasted butternut squash with chickpeas, tahini and pomegranate seeds';
  const dates = listDates({ start: '2027-03-08', end: '2027-03-14' });
  const page = await openApp({
    records: [
      buildTestRecord('budget', { id: '2027-03', limitCents: 9_999_900 }),
      ...dates.flatMap((date) =>
        MEAL_SLOTS.map((slot) =>
          buildTestRecord('meal', { id: buildMealId(date, slot), date, slot, text }),
        ),
      ),
      ...buildRecords(
        'shoppingItem',
        Array.from({ length: 200 }, (_, index) => ({
          houseId: null,
          text: `${index + 1} × ${text}`,
          checked: false,
        })),
      ),
      ...buildRecords(
        'budgetEntry',
        listCategories(false).map((category, index) => ({
          category,
          date: '2027-03-10',
          note: text,
          isIncome: false,
          amountCents: 123_456 * (index + 1),
        })),
      ),
      ...buildRecords(
        'movement',
        MOVEMENT_KINDS.map((kind, index) => ({
          kind,
          date: dates[index % 3],
          minutes: 25 * (index + 1),
        })),
      ),
    ],
  });

  await captureTool(page, 'Meals', 'Copy last week', 'meals-very-full');
  await captureTool(page, 'Shopping', 'To get', 'shopping-very-full');
  await captureTool(page, 'Budget', 'Where it went', 'budget-very-full');
  await captureTool(page, 'Movement', 'across 3 days', 'movement-very-full');
  await captureScreen(page, 'more-long-text');
  await openTool(page, 'Budget');
  await pressButton(page, /^Other, €/);
  await expect(findText(page, text)).toBeVisible();
  await captureScreen(page, 'budget-long-text');
});

test('read-only everyday tools', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await setNow(page, '2027-03-18T10:20');

  await captureTool(page, 'Meals', 'Copy last week', 'meals-read-only');
  await captureTool(page, 'Shopping', 'Spinach', 'shopping-read-only');
  await captureTool(page, 'Budget', 'Where it went', 'budget-read-only');
  await captureTool(page, 'Movement', 'A restful week', 'movement-read-only');
});

test('everyday tools on a narrow phone', async ({ openApp }) => {
  const page = await openApp({
    records: sampleTerm,
    contextOptions: { viewport: { width: 320, height: 844 } },
  });

  await captureTool(page, 'Meals', 'Hummus wrap', 'meals-narrow');
  await captureTool(page, 'Budget', 'Where it went', 'budget-narrow');
  await captureTool(page, 'Movement', 'across 3 days', 'movement-narrow');
});

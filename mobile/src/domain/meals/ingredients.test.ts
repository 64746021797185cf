import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { isIngredientNeeded, listIngredients, parseIngredients } from './ingredients';

const today = '2027-03-10';
const pastMeal = buildEntity('meal', { date: '2027-03-08', text: 'Chilli', ingredients: 'rice' });
const upcomingMeal = buildEntity('meal', { date: today, text: 'Curry', ingredients: 'Rice' });

it.each([
  ['lentils, rice, coconut milk', ['lentils', 'rice', 'coconut milk']],
  ['1,5 kg potatoes', ['1,5 kg potatoes']],
  ['1 onion, chopped\nrice', ['1 onion, chopped', 'rice']],
])('parses %j as %j', (text, expectedIngredients) => {
  expect(parseIngredients(text)).toEqual(expectedIngredients);
});

it('lists an ingredient of two meals once', () => {
  expect(listIngredients([upcomingMeal, pastMeal], [], today)).toMatchObject([
    { text: 'Rice', mealTexts: ['Chilli', 'Curry'] },
  ]);
});

it.each([
  ['only a past meal uses it', false, [pastMeal], []],
  ['an upcoming meal also uses it', true, [upcomingMeal, pastMeal], []],
  [
    'it is on the shopping list',
    false,
    [upcomingMeal],
    [buildEntity('shoppingItem', { text: 'RICE' })],
  ],
])('when %s, isIngredientNeeded returns %p', (_, expectedResult, meals, items) => {
  const [ingredient] = listIngredients(meals, items, today);

  expect(isIngredientNeeded(ingredient)).toBe(expectedResult);
});

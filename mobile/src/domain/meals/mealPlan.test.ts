import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { buildMealId } from '../records/naturalIds';
import { copyMealsToNextWeek, findNextMeal } from './mealPlan';

function buildMeal(date, slot, fields = {}) {
  return buildEntity('meal', { id: buildMealId(date, slot), date, slot, ...fields });
}

describe('findNextMeal', () => {
  const meals = [
    buildMeal('2027-03-11', 'lunch'),
    buildMeal('2027-03-10', 'dinner'),
    buildMeal('2027-03-10', 'breakfast'),
  ];

  it.each([
    ['2027-03-10T09:59', '2027-03-10_breakfast'],
    ['2027-03-10T10:00', '2027-03-10_dinner'],
    ['2027-03-10T22:00', '2027-03-11_lunch'],
    ['2027-03-11T15:00', undefined],
  ])('at %s returns %s', (now, expectedId) => {
    expect(findNextMeal(meals, now)?.id).toBe(expectedId);
  });
});

describe('copyMealsToNextWeek', () => {
  const previousMeals = [buildMeal('2027-03-24', 'dinner', { ingredients: 'Rice' })];

  it('copies a meal and its ingredients to the same weekday', () => {
    expect(copyMealsToNextWeek(previousMeals, [])).toEqual([
      buildMeal('2027-03-31', 'dinner', { ingredients: 'Rice' }),
    ]);
  });

  it('skips a slot that is already planned', () => {
    expect(copyMealsToNextWeek(previousMeals, [buildMeal('2027-03-31', 'dinner')])).toEqual([]);
  });
});

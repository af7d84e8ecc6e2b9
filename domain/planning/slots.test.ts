import { copyPreviousWeek, listOpenSlots, listWeekMeals } from './slots';

const MONDAY = '2027-06-07';
const createMeal = (date, slot = 'dinner') => ({ date, slot, recipeId: 'soup', servings: 3, cooked: true });

it("lists a week's meals from Monday to Sunday in order", () => {
  const expected = [createMeal(MONDAY, 'breakfast'), createMeal(MONDAY), createMeal('2027-06-13')];
  const meals = [createMeal('2027-06-14'), ...[...expected].reverse(), createMeal('2027-06-06')];
  expect(listWeekMeals(meals, MONDAY)).toEqual(expected);
});

it('has no open slot in a past week', () => {
  expect(listOpenSlots([], MONDAY, '2027-06-14')).toEqual([]);
});

describe('copyPreviousWeek', () => {
  it('copies a meal as uncooked to the same weekday', () => {
    expect(copyPreviousWeek([createMeal('2027-06-02')], MONDAY, MONDAY)).toEqual([
      { ...createMeal('2027-06-09'), cooked: false },
    ]);
  });

  it('skips an occupied slot', () => {
    expect(copyPreviousWeek([createMeal('2027-06-02'), createMeal('2027-06-09')], MONDAY, MONDAY)).toEqual(
      [],
    );
  });

  it('skips the days before today', () => {
    expect(copyPreviousWeek([createMeal('2027-06-02')], MONDAY, '2027-06-10')).toEqual([]);
  });
});

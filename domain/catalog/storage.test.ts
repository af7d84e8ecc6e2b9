import { getDefaultLocation, proposeExpiryDate } from '.';

describe('getDefaultLocation', () => {
  test("uses the food's location", () => {
    expect(getDefaultLocation('bananas', 'produce')).toBe('pantry');
  });

  test('puts anything frozen in the freezer', () => {
    expect(getDefaultLocation('frozen chicken breasts')).toBe('freezer');
  });

  test("uses the category's location for an unknown food", () => {
    expect(getDefaultLocation('scamorza', 'dairy')).toBe('fridge');
  });
});

describe('proposeExpiryDate', () => {
  test.each([
    ['fridge', '2027-06-11'],
    ['freezer', '2028-03-05'],
  ])('adds the shelf life in the %s', (location, expectedDate) => {
    expect(proposeExpiryDate('chicken thighs', location, '2027-06-09')).toBe(expectedDate);
  });

  test.each(['cooked pasta', 'fresh spaghetti', 'leftover potatoes'])(
    'treats %s as prepared food',
    (name) => {
      expect(proposeExpiryDate(name, 'fridge', '2027-06-09')).toBe('2027-06-12');
    },
  );

  test('returns null for a location without a shelf life', () => {
    expect(proposeExpiryDate('chicken thighs', 'pantry', '2027-06-09')).toBeNull();
  });

  test('returns no date that the API would refuse', () => {
    expect(proposeExpiryDate('milk', 'fridge', '2999-12-30')).toBe('2999-12-31');
  });

  test('returns null for an unknown food', () => {
    expect(proposeExpiryDate('zorblax', 'fridge', '2027-06-09')).toBeNull();
  });
});

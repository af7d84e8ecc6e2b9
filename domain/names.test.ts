import { normalizeName } from './names';

describe('normalizeName', () => {
  it.each([
    [' Peaches', 'peach'],
    ['Cherry  Tomatoes', 'cherry tomato'],
    ['bay leaves', 'bay leaf'],
    ['cookies', 'cookie'],
    ['Apples 🍎', 'apple'],
    ['🍌', '🍌'],
    ['olives', 'olive'],
    ['Jalapeños', 'jalapeno'],
  ])('normalizes %j to %j', (name, expected) => {
    expect(normalizeName(name)).toBe(expected);
  });

  it.each(['hummus', 'asparagus', 'couscous', 'molasses', 'feta', 'salami'])('keeps %j', (name) => {
    expect(normalizeName(name)).toBe(name);
  });
});

/** Commonly bought foods, the most common first. Type-ahead ranks them above the rest. */
export const EVERYDAY_FOOD_NAMES: readonly string[] = `
  milk, eggs, bread, bananas, butter, cheese, apples, tomatoes, onions, potatoes, chicken, chicken breasts,
  yogurt, carrots, rice, pasta, coffee, tea, garlic, lettuce, cucumber, cheddar, bacon, ground beef, ham,
  orange juice, cereal, flour, sugar, lemons, oranges, strawberries, grapes, blueberries, avocados,
  bell peppers, broccoli, spinach, mushrooms, toilet paper, paper towels, olive oil, salt, black pepper,
  sausages, salmon, canned tuna, canned tomatoes, peanut butter, jam, honey, oats, ketchup, mayonnaise,
  potato chips, cookies, crackers, chocolate, ice cream, frozen peas, pizza, beer, wine, water, tortillas,
  bagels, cream cheese, sour cream, heavy cream, greek yogurt, mozzarella, parmesan, limes, celery,
  zucchini, sweet potatoes, green onions, chicken thighs, spaghetti, soy sauce, dish soap, laundry detergent
`
  .trim()
  .split(/,\s+/);

import { describe, expect, test } from 'vitest';
import { removeBackgroundText } from './backgroundText';
import { sortIntoReadingOrder } from './readingOrder';
import { groupIntoRows } from './rows';

/** Returns a box with 10 px per character on the printed row `rowIndex`. */
function createBox(text: string, left: number, rowIndex: number, slope = 0) {
  const right = left + text.length * 10;
  return { text, left, right, centerY: rowIndex * 24 + (slope * (left + right)) / 2, height: 20, slope };
}

describe('groupIntoRows', () => {
  test.each([0, 0.1, -0.1])('joins each name with its price at slope %d', (slope) => {
    const boxes = [
      createBox('2.49', 400, 1, slope),
      createBox('WHOLE MILK', 0, 0, slope),
      createBox('LARGE EGGS', 0, 1, slope),
      createBox('3.89', 400, 0, slope),
    ];
    expect(groupIntoRows(boxes)).toEqual(['WHOLE MILK 3.89', 'LARGE EGGS 2.49']);
  });

  test('drops the stray copy of a character that lies in two boxes', () => {
    expect(groupIntoRows([createBox('WINGS2', 0, 0), createBox('2684010', 50, 0)])).toEqual([
      'WINGS 2684010',
    ]);
  });
});

describe('removeBackgroundText', () => {
  const receiptBoxes = ['WHOLE MILK', 'LARGE EGGS', 'RYE BREAD'].flatMap((name, index) => [
    createBox(name, 300, index + 1),
    createBox('2.49', 560, index + 1),
  ]);

  test('removes the text beside a receipt', () => {
    const boxes = [createBox('THANK YOU FOR SHOPPING HERE', 320, 0), ...receiptBoxes];
    expect(groupIntoRows(removeBackgroundText([createBox('Weather today', 0, 1), ...boxes]))).toEqual(
      groupIntoRows(boxes),
    );
  });

  test('keeps the names when no line spans the gap before the prices', () => {
    expect(removeBackgroundText(receiptBoxes)).toEqual(receiptBoxes);
  });
});

describe('sortIntoReadingOrder', () => {
  const ingredients = ['200 g plain flour', '2 large eggs', '300 ml whole milk'];
  const steps = ['Whisk the flour and eggs.', 'Pour in the milk.', 'Fry in a hot pan.'];

  test.each([0, 0.05])('reads the title, then each column, at slope %d', (slope) => {
    const title = 'Pancakes for a Sunday morning';
    const boxes = [
      ...steps.map((text, index) => createBox(text, 220, index + 1, slope)),
      ...ingredients.map((text, index) => createBox(text, 0, index + 1, slope)),
      createBox(title, 50, 0, slope),
    ];
    expect(sortIntoReadingOrder(boxes)).toEqual([title, ...ingredients, ...steps]);
  });

  test.each([
    [
      ['2 eggs', '1 onion', 'salt'],
      ['1 leek', 'pepper', '2 limes'],
    ],
    [
      ['2 eggs', '1 onion', 'salt'],
      ['1 leek', 'pepper'],
    ],
  ])('separates the narrow ingredient columns %j and %j', (leftTexts, rightTexts) => {
    const boxes = [
      ...leftTexts.map((text, index) => createBox(text, 0, index)),
      ...rightTexts.map((text, index) => createBox(text, 150, index)),
    ];
    expect(sortIntoReadingOrder(boxes)).toEqual([...leftTexts, ...rightTexts]);
  });

  test('keeps a narrow column of amounts with its ingredients', () => {
    const boxes = [
      ...['200 g', '2', '300 ml'].map((text, index) => createBox(text, 0, index)),
      ...['plain flour', 'large eggs', 'whole milk'].map((text, index) => createBox(text, 90, index)),
    ];
    expect(sortIntoReadingOrder(boxes)).toEqual(ingredients);
  });
});

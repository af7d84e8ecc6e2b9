import { validateQuantityText } from './AmountFields';

describe('validateQuantityText', () => {
  test.each(['2', '0,75', '0.001', '1 1/2', '1,000,000'])('accepts "%s"', (text) => {
    expect(validateQuantityText(text)).toBeUndefined();
  });

  test.each([
    [' ', 'Enter a quantity'],
    ['some', 'Enter a number, like 2 or 0.75'],
    ['-1', 'Enter a number, like 2 or 0.75'],
    ['0', 'Enter more than 0'],
    ['0.0001', 'Enter at least 0.001'],
    ['1000001', 'Enter at most 1,000,000'],
  ])('refuses "%s" with its cause', (text, expectedMessage) => {
    expect(validateQuantityText(text)).toBe(expectedMessage);
  });

  test('accepts empty text when isOptional is set', () => {
    expect(validateQuantityText('', { isOptional: true })).toBeUndefined();
  });

  test('accepts 0 when isZeroAllowed is set', () => {
    expect(validateQuantityText('0', { isZeroAllowed: true })).toBeUndefined();
  });
});

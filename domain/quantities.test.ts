import { formatAmount } from './quantities';

test.each([
  [1.139, 'kg', '1.14 kg'],
  [3.785, 'l', '3.79 L'],
  [1.75, 'kg', '1.75 kg'],
  [0.125, 'l', '0.125 L'],
  [221.625, 'g', '222 g'],
  [1250, 'g', '1250 g'],
])('formatAmount shows %d %s as "%s"', (quantity, unit, text) => {
  expect(formatAmount({ quantity, unit })).toBe(text);
});

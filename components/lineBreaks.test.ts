import { bindNumbersToUnits, formatStepText, joinFacts } from './lineBreaks';

test('joinFacts allows a line break only after a separator', () => {
  expect(joinFacts(['30 min', '2 missing'])).toBe('30\u00a0min\u00a0· 2\u00a0missing');
});

test('bindNumbersToUnits binds a number to its unit and to no other word', () => {
  expect(bindNumbersToUnits('Fry 2 halves for 8 minutes')).toBe('Fry 2 halves for 8\u00a0minutes');
});

test('formatStepText binds a converted temperature to its scale', () => {
  expect(formatStepText('Bake at 180°C', 'us')).toBe('Bake at 350\u00a0°F');
});

import { describeListChanges } from './labels';

test.each([
  { counts: {}, expected: null },
  { counts: { addedCount: 3 }, expected: '3 added to your list' },
  { counts: { removedCount: 1 }, expected: '1 removed from your list' },
  { counts: { addedCount: 3, updatedCount: 2 }, expected: 'Your list: 3 added, 2 updated' },
])('describeListChanges returns $expected for $counts', ({ counts, expected }) => {
  expect(describeListChanges({ addedCount: 0, updatedCount: 0, removedCount: 0, ...counts })).toBe(expected);
});

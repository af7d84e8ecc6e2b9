import { addDays } from './dates';
import { planReminders, REMINDER_HORIZON_DAYS } from './reminders';

const TODAY = '2027-06-09';
const MORNING = { today: TODAY, currentTime: '09:00', reminderTime: '17:00', lastReminderDate: null };

const createItem = (name, daysLeft, quantity = 1) => ({
  name,
  quantity,
  expiresOn: addDays(TODAY, daysLeft),
});
const planDates = (items, timing = {}) =>
  planReminders(items, { ...MORNING, ...timing }).map(({ date }) => date);

test('reminds two days before the expiry date and on it', () => {
  expect(planReminders([createItem('spinach', 5)], MORNING)).toEqual([
    {
      date: '2027-06-12',
      title: 'Spinach to use soon',
      body: 'Expiring in 2 days: Spinach. Tap for recipes.',
    },
    { date: '2027-06-14', title: 'Spinach to use soon', body: 'Expiring today: Spinach. Tap for recipes.' },
  ]);
});

test('names everything that expires within two days in one reminder', () => {
  const items = [createItem('Milk', 2), createItem('Ham', 0), createItem('Feta', 1), createItem('Eggs', 3)];

  expect(planReminders(items, MORNING)[0]).toEqual({
    date: TODAY,
    title: '3 items to use soon',
    body: 'Expiring today: Ham. Expiring tomorrow: Feta. Expiring in 2 days: Milk. Tap for recipes.',
  });
});

test('counts the names beyond the third', () => {
  const items = ['Milk', 'Ham', 'Feta', 'Eggs', 'Tofu'].map((name) => createItem(name, 0));

  expect(planReminders(items, MORNING)[0].body).toContain('Eggs, Feta, Ham and 2 more.');
});

test('skips today once the reminder time has come', () => {
  expect(planDates([createItem('Milk', 2)], { currentTime: '17:00' })).toEqual(['2027-06-11']);
});

test('skips today after a reminder has fired, although the time moved later', () => {
  const timing = { currentTime: '18:00', reminderTime: '20:00', lastReminderDate: TODAY };

  expect(planDates([createItem('Milk', 2)], timing)).toEqual(['2027-06-11']);
});

test.each([
  ['expired', createItem('Milk', -1)],
  ['used-up', createItem('Milk', 2, 0)],
  ['undated', { name: 'Rice', quantity: 1, expiresOn: null }],
])('ignores an %s item', (_, item) => {
  expect(planDates([item])).toEqual([]);
});

test('plans one reminder a day up to the horizon for a full pantry', () => {
  const items = Array.from({ length: 5000 }, (_, index) => createItem(`Item ${index}`, index % 365));

  expect(planDates(items)).toEqual(
    Array.from({ length: REMINDER_HORIZON_DAYS }, (_, index) => addDays(TODAY, index)),
  );
});

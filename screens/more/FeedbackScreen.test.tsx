import { screen } from '@testing-library/react-native';
import { createTestAdapters } from '../../test/createTestAdapters';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { FeedbackScreen } from './FeedbackScreen';

const API = { 'POST /feedback': () => ({ id: 'feedback' }) };

async function sendFeedback(text) {
  await fillField('Your message', text);
  await pressButton('Send');
}

test('sends the category and the trimmed text', async () => {
  const { requests } = renderScreen(FeedbackScreen, { api: API });
  await pressControl('radio', 'Bug');
  await sendFeedback(' The timer is silent ');
  await screen.findByText('Sent. Thank you!');
  expect(requests[0].body).toEqual({ category: 'bug', text: 'The timer is silent' });
});

test('clears the draft once it is sent', async () => {
  const { profileStore } = renderScreen(FeedbackScreen, { api: API });
  await sendFeedback('The timer is silent');
  await screen.findByText('Sent. Thank you!');
  expect(profileStore.getState().feedbackDraft.text).toBe('');
});

test.each([
  [9, 'Write at least 10 characters'],
  [1001, "That's 1001 characters. Keep it to 1000"],
])('refuses %i characters', async (length, expectedMessage) => {
  renderScreen(FeedbackScreen);
  await sendFeedback('a'.repeat(length));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the text after a failed send and a restart', async () => {
  const adapters = createTestAdapters();
  const { unmount } = renderScreen(FeedbackScreen, { adapters });
  await sendFeedback('The timer is silent');
  await screen.findByText("Can't reach the server, try again");
  unmount();

  renderScreen(FeedbackScreen, { adapters });
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('The timer is silent');
});

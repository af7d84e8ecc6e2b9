import { expect, test, vi } from 'vitest';
import { FeedbackEntity } from '../src/feedback/entities';
import { expectError, readBody, signUp, useTestServer } from './helpers';

const server = useTestServer({ config: { SUPPORT_EMAIL: 'help@example.com' } });
const feedback = { category: 'idea', text: 'More soup recipes, <b>please</b>' };

test('feedback is mailed to the support address', async () => {
  const user = await signUp(server);

  readBody(await user.post('/feedback', feedback));

  expect(server.gateways.mailer.messages.at(-1)).toMatchObject({
    to: 'help@example.com',
    replyTo: user.email,
    text: expect.stringContaining(feedback.text),
  });
});

test('feedback is stored even if the mail fails', async () => {
  const user = await signUp(server);
  vi.spyOn(server.gateways.mailer, 'send').mockRejectedValueOnce(new Error('Simulated SMTP failure'));

  const { id } = readBody(await user.post('/feedback', feedback));

  expect(await server.dataSource.manager.findOneBy(FeedbackEntity, { id })).toMatchObject({
    ...feedback,
    userId: user.id,
  });
});

test.each([
  ['9 characters', { text: 'x'.repeat(9) }],
  ['1001 characters', { text: 'x'.repeat(1001) }],
  ['only spaces', { text: ' '.repeat(20) }],
  ['an unknown category', { category: 'praise' }],
])('feedback with %s is refused', async (_, fields) => {
  const user = await signUp(server);

  expectError(await user.post('/feedback', { ...feedback, ...fields }), 400, 'invalid_request');
});

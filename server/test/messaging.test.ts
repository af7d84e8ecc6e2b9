import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMailer } from '../src/messaging/mailer';
import { createSmsGateway } from '../src/messaging/smsGateway';
import { createClient, signUp, startTestServer, useTestServer } from './helpers';

const server = useTestServer();

async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  return { messages, config: { ...server.config, SMTP_URL, MAIL_FROM: 'Sorrel <sorrel@example.com>' } };
}

async function startSmsEndpoint(statusCode) {
  const requests = [];
  const endpoint = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(statusCode, { connection: 'close' }).end();
  });
  await once(endpoint.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void endpoint.close());

  const SMS_GATEWAY_URL = `http://127.0.0.1:${endpoint.address().port}/send`;
  return {
    requests,
    gateway: createSmsGateway({ ...server.config, SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN: 'key' }),
  };
}

describe('SMTP mailer', () => {
  test('delivers a code that resets the password', async () => {
    const { messages, config } = await startSmtpServer();
    const mailingServer = await startTestServer(config.DATABASE_URL, {
      gateways: { mailer: createMailer(config) },
    });
    onTestFinished(mailingServer.close);
    const { email } = await signUp(server);
    const client = createClient(mailingServer);

    await client.post('/auth/password-reset/request', { email });
    await vi.waitFor(() => expect(messages).toMatchObject([{ recipients: [email] }]), { timeout: 20_000 });
    const [, code] = /(\d{6}) is your code/.exec(messages[0].source);
    const response = await client.post('/auth/password-reset/confirm', {
      email,
      code,
      password: 'a new password',
    });

    expect(response.statusCode).toBe(200);
  });

  test('keeps a line break in the subject out of the headers', async () => {
    const { messages, config } = await startSmtpServer();

    await createMailer(config).send({
      to: 'a@example.com',
      subject: 'Hi\r\nBcc: b@example.com',
      text: 'Hello',
    });

    expect(messages).toMatchObject([
      { recipients: ['a@example.com'], source: expect.not.stringMatching(/^Bcc:/m) },
    ]);
  });

  test.each([
    [{ SMTP_URL: 'smtp://127.0.0.1' }, 'SMTP_URL requires MAIL_FROM'],
    [{ SUPPORT_EMAIL: 'help@example.com' }, 'SUPPORT_EMAIL requires SMTP_URL'],
  ])('refuses the incomplete configuration %j', (variables, expectedMessage) => {
    expect(() => createMailer({ ...server.config, ...variables })).toThrow(expectedMessage);
  });
});

describe('HTTP SMS gateway', () => {
  const sms = { to: '+12025550100', text: 'Hello' };

  test('posts the message with the bearer token', async () => {
    const { requests, gateway } = await startSmsEndpoint(202);

    await gateway.send(sms);

    expect(requests).toEqual([{ authorization: 'Bearer key', body: sms }]);
  });

  test('fails when the endpoint refuses the message', async () => {
    const { gateway } = await startSmsEndpoint(503);

    await expect(gateway.send(sms)).rejects.toThrow('status 503');
  });
});

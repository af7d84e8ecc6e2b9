import type { Email } from '../src/messaging/mailer';
import type { Sms } from '../src/messaging/smsGateway';

/** A `Mailer` or `SmsGateway` that records each message instead of delivering it. */
export class FakeMessageGateway<Message extends Email | Sms> {
  readonly messages: Message[] = [];
  onMessage?: (message: Message) => void;

  async send(message: Message): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
  }

  findLastCode(recipient: string): string | undefined {
    return this.messages.findLast(({ to }) => to === recipient)?.text.match(/\b\d{6}\b/)?.[0];
  }
}

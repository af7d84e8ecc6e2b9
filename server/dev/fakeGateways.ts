import type { Email } from '../src/messaging/mailer';
import type { Sms } from '../src/messaging/smsGateway';
import { FakeMessageGateway } from './fakeMessaging';

/** Returns the gateways of the development server and the tests. */
export function createFakeGateways() {
  return {
    mailer: new FakeMessageGateway<Email>(),
    sms: new FakeMessageGateway<Sms>(),
  };
}

export type FakeGateways = ReturnType<typeof createFakeGateways>;

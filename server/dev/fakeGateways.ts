import type { Email } from '../src/messaging/mailer';
import type { Sms } from '../src/messaging/smsGateway';
import { OcrReader } from '../src/ocr/ocrReader';
import { FakeMessageGateway } from './fakeMessaging';
import { createFakeOvenFactory } from './fakeOvens';

/** Returns the gateways of the development server and the tests. */
export function createFakeGateways() {
  return {
    mailer: new FakeMessageGateway<Email>(),
    sms: new FakeMessageGateway<Sms>(),
    // The engine needs no external service, so development uses the real one.
    receiptReader: new OcrReader(),
    alexaCertificates: {
      trustedRoots: [],
      downloadChain: () => Promise.reject(new Error('The fake gateway downloads no certificate.')),
    },
    createApplianceGateway: createFakeOvenFactory(),
  };
}

export type FakeGateways = ReturnType<typeof createFakeGateways>;

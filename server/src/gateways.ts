import type { ApplianceGatewayFactory } from './appliances/gateway';
import { createHomeAssistantGateway } from './appliances/homeAssistant/homeAssistantGateway';
import type { Config } from './config';
import { createMailer, type Mailer } from './messaging/mailer';
import { createSmsGateway, type SmsGateway } from './messaging/smsGateway';
import { OcrReader } from './ocr/ocrReader';
import type { ReceiptReader } from './ocr/receiptReader';
import {
  createAlexaCertificateGateway,
  type AlexaCertificateGateway,
} from './voice/alexa/certificateGateway';

/** The external systems. An entry point passes real or fake implementations to `buildApp`. */
export interface Gateways {
  /** Null if SMTP_URL is not set. */
  mailer: Mailer | null;
  /** Null if SMS_GATEWAY_URL is not set. */
  sms: SmsGateway | null;
  receiptReader: ReceiptReader;
  alexaCertificates: AlexaCertificateGateway;
  createApplianceGateway: ApplianceGatewayFactory;
}

export function createGateways(config: Config): Gateways {
  return {
    mailer: createMailer(config),
    sms: createSmsGateway(config),
    receiptReader: new OcrReader(),
    alexaCertificates: createAlexaCertificateGateway(),
    createApplianceGateway: createHomeAssistantGateway,
  };
}

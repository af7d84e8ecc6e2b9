import type { Config } from '../config';

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsGateway {
  send(sms: Sms): Promise<void>;
}

const SMS_TIMEOUT_MS = 10_000;

/** Returns a gateway that posts each message as JSON to SMS_GATEWAY_URL, or null if that is not set. */
export function createSmsGateway({
  SMS_GATEWAY_URL: url,
  SMS_GATEWAY_TOKEN: token,
}: Config): SmsGateway | null {
  if (!url) return null;
  return {
    async send(sms) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify(sms),
        redirect: 'error',
        signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS_GATEWAY_URL responded with status ${response.status}.`);
    },
  };
}

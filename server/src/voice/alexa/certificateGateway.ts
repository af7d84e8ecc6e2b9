import { rootCertificates } from 'node:tls';

/** Alexa waits about 8 s for the whole response. */
const DOWNLOAD_TIMEOUT_MS = 4000;

export interface AlexaCertificateGateway {
  /** The PEM certificates to which a signing certificate must chain. */
  trustedRoots: readonly string[];
  /** Returns the PEM chain at `url`, which the caller has checked to be Amazon's. */
  downloadChain(url: string): Promise<string>;
}

export function createAlexaCertificateGateway(): AlexaCertificateGateway {
  return {
    trustedRoots: rootCertificates,
    async downloadChain(url) {
      const response = await fetch(url, {
        redirect: 'error',
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`The certificate download returned status ${response.status}.`);
      return response.text();
    },
  };
}

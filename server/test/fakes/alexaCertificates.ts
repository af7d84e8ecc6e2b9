import { generateKeyPairSync } from 'node:crypto';
import forge from 'node-forge';

const DAY_MS = 86_400_000;

/** Returns a certificate and its private key, signed by `issuer` or else by itself. */
export function createCertificate(
  commonName,
  { issuer = null, isAuthority = false, validDays = [-1, 1] } = {},
) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  certificate.serialNumber = '01';
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notBefore = new Date(Date.now() + validDays[0] * DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + validDays[1] * DAY_MS);
  certificate.setSubject([{ name: 'commonName', value: commonName }]);
  certificate.setIssuer([{ name: 'commonName', value: issuer?.commonName ?? commonName }]);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: isAuthority },
    { name: 'subjectAltName', altNames: [{ type: 2, value: commonName }] },
  ]);
  certificate.sign(forge.pki.privateKeyFromPem(issuer?.privateKey ?? privateKey), forge.md.sha256.create());
  return { commonName, privateKey, pem: forge.pki.certificateToPem(certificate) };
}

export const ROOT = createCertificate('root.test', { isAuthority: true });
export const INTERMEDIATE = createCertificate('intermediate.test', { issuer: ROOT, isAuthority: true });
export const SIGNER = createCertificate('echo-api.amazon.com', { issuer: INTERMEDIATE });

/** Serves the local chain for every URL without a network request, and records the URLs. */
export function createFakeCertificateGateway() {
  const downloadedUrls: string[] = [];
  return {
    downloadedUrls,
    trustedRoots: [ROOT.pem],
    async downloadChain(url) {
      downloadedUrls.push(url);
      return SIGNER.pem + INTERMEDIATE.pem;
    },
  };
}

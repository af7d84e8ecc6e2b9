import { X509Certificate } from 'node:crypto';
import { expect, test } from 'vitest';
import { verifyCertificateChain } from '../src/voice/alexa/certificateChain';
import { createCertificate, INTERMEDIATE, ROOT, SIGNER } from './fakes/alexaCertificates';

const SIGNING_HOST = SIGNER.commonName;
const verifyChain = (...chain) => verifyCertificateChain(chain.map(({ pem }) => pem).join('\n'), [ROOT.pem]);

test("returns the leaf's key for a chain to a trusted root", async () => {
  const { publicKey } = await verifyChain(SIGNER, INTERMEDIATE);

  expect(publicKey.equals(new X509Certificate(SIGNER.pem).publicKey)).toBe(true);
});

test('ignores the certificates after the trusted issuer', async () => {
  const retiredRoot = createCertificate('retired.test', { isAuthority: true, validDays: [-2, -1] });

  await expect(verifyChain(SIGNER, INTERMEDIATE, retiredRoot)).resolves.toBeDefined();
});

test('refuses a certificate for another host', async () => {
  await expect(verifyChain(createCertificate('other.test', { issuer: ROOT }))).rejects.toThrow(
    'does not list',
  );
});

test('refuses a self-signed certificate', async () => {
  await expect(verifyChain(createCertificate(SIGNING_HOST))).rejects.toThrow('trusted root');
});

test('refuses an issuer that only has the name of a trusted root', async () => {
  const issuer = createCertificate(ROOT.commonName, { isAuthority: true });

  await expect(verifyChain(createCertificate(SIGNING_HOST, { issuer }), issuer)).rejects.toThrow();
});

test('refuses an issuer that is not a certificate authority', async () => {
  const issuer = createCertificate('website.test', { issuer: ROOT });

  await expect(verifyChain(createCertificate(SIGNING_HOST, { issuer }), issuer)).rejects.toThrow('not a CA');
});

test.each([
  ['expired', [-2, -1]],
  ['not yet valid', [1, 2]],
])('refuses a certificate that is %s', async (_state, validDays) => {
  const leaf = createCertificate(SIGNING_HOST, { issuer: ROOT, validDays });

  await expect(verifyChain(leaf)).rejects.toThrow('not valid yet or has expired');
});

test('refuses text without a certificate', async () => {
  await expect(verifyChain({ pem: '<Error>NoSuchKey</Error>' })).rejects.toThrow('does not list');
});

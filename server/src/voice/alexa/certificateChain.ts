import { X509Certificate, type KeyObject } from 'node:crypto';

const SIGNING_HOST = 'echo-api.amazon.com';
const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

export interface SigningKey {
  publicKey: KeyObject;
  /** The earliest expiry in the chain, in milliseconds since the epoch. */
  expiresAt: number;
}

/** Returns the key of the chain's leaf. Throws unless the leaf is Alexa's, valid now and chains to a trusted root. */
export async function verifyCertificateChain(
  chainPem: string,
  trustedRoots: readonly string[],
): Promise<SigningKey> {
  const chain = (chainPem.match(PEM_CERTIFICATE) ?? []).map((pem) => new X509Certificate(pem));
  const [leaf] = chain;
  if (!leaf?.checkHost(SIGNING_HOST, { subject: 'never', wildcards: false })) {
    throw new Error(`The signing certificate does not list ${SIGNING_HOST}.`);
  }

  // The path ends at the first trusted issuer, because a chain may continue to a cross-signer that is retired.
  const roots = trustedRoots.map((pem) => new X509Certificate(pem));
  const findRoot = (certificate: X509Certificate) => roots.find((root) => certificate.checkIssued(root));
  const path = chain.slice(0, chain.findIndex(findRoot) + 1);
  const root = path.map(findRoot).at(-1);
  if (!root) throw new Error('The signing certificate does not chain to a trusted root.');

  // Imported on first use, so a server without the skill never loads it.
  const { pki } = (await import('node-forge')).default;
  pki.verifyCertificateChain(
    pki.createCaStore([root.toString()]),
    path.map((certificate) => pki.certificateFromPem(certificate.toString())),
  );
  return {
    publicKey: leaf.publicKey,
    expiresAt: Math.min(...path.map(({ validTo }) => Date.parse(validTo))),
  };
}

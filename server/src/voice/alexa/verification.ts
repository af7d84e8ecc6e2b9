import { verify } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { ApiError } from '../../http/errors';
import { createRateLimiter, getAddressKey } from '../../http/rateLimits';
import { verifyCertificateChain, type SigningKey } from './certificateChain';
import type { RequestEnvelope } from './envelopes';

const CERTIFICATE_URL_PREFIX = 'https://s3.amazonaws.com/echo.api/';
const TIMESTAMP_TOLERANCE_MS = 150_000;
const MAX_CACHED_KEY_COUNT = 32;

function createVerificationError(message: string): ApiError {
  return new ApiError(400, 'invalid_alexa_request', message);
}

/** Returns the normalized URL: lowercase scheme and host, without the default port and dot segments. */
function parseCertificateUrl(header: string): string {
  const url = URL.canParse(header) ? new URL(header).href : '';
  if (!url.startsWith(CERTIFICATE_URL_PREFIX)) {
    throw createVerificationError(`SignatureCertChainUrl must start with ${CERTIFICATE_URL_PREFIX}.`);
  }
  return url;
}

/** Returns a function that refuses a request with 400 unless Amazon sent it, just now and for this skill. */
export function createRequestVerifier(context: AppContext) {
  const { config, gateways } = context;
  const keysByUrl = new Map<string, SigningKey>();
  const downloadLimiter = createRateLimiter(context, {
    name: 'alexa-certificate',
    points: 60,
    durationSeconds: 60,
  });

  async function getSigningKey(request: FastifyRequest): Promise<SigningKey> {
    const url = parseCertificateUrl(String(request.headers.signaturecertchainurl));
    const cachedKey = keysByUrl.get(url);
    if (cachedKey && cachedKey.expiresAt > Date.now()) return cachedKey;

    await downloadLimiter.consume(getAddressKey(request));
    try {
      const chainPem = await gateways.alexaCertificates.downloadChain(url);
      const key = await verifyCertificateChain(chainPem, gateways.alexaCertificates.trustedRoots);
      if (keysByUrl.size >= MAX_CACHED_KEY_COUNT) keysByUrl.clear();
      keysByUrl.set(url, key);
      return key;
    } catch (error) {
      request.log.warn({ err: error }, 'Refused an Alexa certificate chain');
      throw createVerificationError('The chain at SignatureCertChainUrl is unavailable or invalid.');
    }
  }

  return async function verifyRequest(request: FastifyRequest, envelope: RequestEnvelope, rawBody: Buffer) {
    if (envelope.context.System.application.applicationId !== config.ALEXA_SKILL_ID) {
      throw createVerificationError('applicationId is not ALEXA_SKILL_ID.');
    }
    const isRecent = Math.abs(Date.now() - Date.parse(envelope.request.timestamp)) <= TIMESTAMP_TOLERANCE_MS;
    if (!isRecent) {
      throw createVerificationError(
        `timestamp must be within ${TIMESTAMP_TOLERANCE_MS / 1000} s of the server's time.`,
      );
    }
    const signature = request.headers['signature-256'];
    if (typeof signature !== 'string') throw createVerificationError('The Signature-256 header is missing.');

    const { publicKey } = await getSigningKey(request);
    if (!verify('RSA-SHA256', rawBody, publicKey, Buffer.from(signature, 'base64'))) {
      throw createVerificationError('Signature-256 does not match the body.');
    }
  };
}

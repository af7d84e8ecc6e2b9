import { timingSafeEqual } from 'node:crypto';
import { createConfigError, type Config } from '../config';
import { ApiError } from '../http/errors';
import { hashToken } from '../ids';
import { OAUTH_PLATFORMS, type OAuthPlatform } from '../voice/platforms';

/** The only scope. Every token has it, whichever scope the client requests. */
export const OAUTH_SCOPE = 'voice';

export interface OAuthClient {
  id: OAuthPlatform;
  secret: string;
  redirectUris: string[];
}

const VARIABLES_BY_PLATFORM: Record<OAuthPlatform, (keyof Config)[]> = {
  alexa: ['ALEXA_SKILL_ID', 'ALEXA_CLIENT_SECRET', 'ALEXA_REDIRECT_URIS'],
  google: ['GOOGLE_CLIENT_SECRET', 'GOOGLE_REDIRECT_URIS'],
};

function createClient(id: OAuthPlatform, secret?: string, redirectUris?: string): OAuthClient | null {
  if (!secret || !redirectUris) return null;
  return { id, secret, redirectUris: redirectUris.split(',').map((uri) => uri.trim()) };
}

/** Returns the client with the id `clientId`, or null if it is unknown or not configured. */
export function findOAuthClient(config: Config, clientId: string): OAuthClient | null {
  if (clientId === 'alexa')
    return createClient(clientId, config.ALEXA_CLIENT_SECRET, config.ALEXA_REDIRECT_URIS);
  if (clientId === 'google')
    return createClient(clientId, config.GOOGLE_CLIENT_SECRET, config.GOOGLE_REDIRECT_URIS);
  return null;
}

/** Refuses a request to a route of `platform` with 404 if the platform is not configured. */
export function requireOAuthClient(config: Config, platform: OAuthPlatform): void {
  if (!findOAuthClient(config, platform)) {
    throw new ApiError(404, 'platform_not_configured', `The server is not configured for ${platform}.`);
  }
}

export function isClientSecret(client: OAuthClient, secret: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(secret)), Buffer.from(hashToken(client.secret)));
}

/** Throws a `StartupError` if a platform is configured only in part, or has a malformed redirect URI. */
export function assertClientsConfigured(config: Config): void {
  for (const platform of OAUTH_PLATFORMS) {
    const variables = VARIABLES_BY_PLATFORM[platform];
    if (!variables.some((name) => config[name])) continue;

    const missingNames = [...variables, 'PUBLIC_URL' as const].filter((name) => !config[name]);
    if (missingNames.length > 0) {
      throw createConfigError(`${platform} also needs ${missingNames.join(', ')}`);
    }
    if (!findOAuthClient(config, platform)?.redirectUris.every((uri) => URL.canParse(uri))) {
      throw createConfigError(
        `${platform.toUpperCase()}_REDIRECT_URIS must be a comma-separated list of URLs`,
      );
    }
  }
}

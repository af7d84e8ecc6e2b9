import envSchema from 'env-schema';
import ipaddr from 'ipaddr.js';
import { Type, type Static } from 'typebox';
import { StringEnum } from './http/schemas';
import { StartupError } from './startup';

const ConfigSchema = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 2, default: 10 }),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 3000 }),
  LOG_LEVEL: StringEnum(['silent', 'error', 'warn', 'info', 'debug'], { default: 'info' }),
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  RATE_LIMIT_MULTIPLIER: Type.Number({ exclusiveMinimum: 0, default: 1 }),
  PASSWORD_HASH_COST: Type.Integer({ minimum: 10, maximum: 16, default: 12 }),
  SMTP_URL: Type.Optional(Type.String({ pattern: '^smtps?://' })),
  MAIL_FROM: Type.Optional(Type.String({ pattern: '@' })),
  SUPPORT_EMAIL: Type.Optional(Type.String({ pattern: '@' })),
  SMS_GATEWAY_URL: Type.Optional(Type.String({ pattern: '^https?://[^@/]+(/|$)' })),
  SMS_GATEWAY_TOKEN: Type.Optional(Type.String()),
  PUBLIC_URL: Type.Optional(Type.String({ pattern: '^https?://[^/?#@]+$' })),
  ALEXA_SKILL_ID: Type.Optional(Type.String()),
  ALEXA_CLIENT_SECRET: Type.Optional(Type.String({ minLength: 32 })),
  ALEXA_REDIRECT_URIS: Type.Optional(Type.String()),
  GOOGLE_CLIENT_SECRET: Type.Optional(Type.String({ minLength: 32 })),
  GOOGLE_REDIRECT_URIS: Type.Optional(Type.String()),
  HOME_ASSISTANT_ORIGINS: Type.Optional(Type.String()),
  APPLIANCE_TOKEN_KEY: Type.Optional(Type.String({ pattern: '^[0-9a-fA-F]{64}$' })),
});

export type Config = Static<typeof ConfigSchema>;

export function createConfigError(problem: string): StartupError {
  return new StartupError(`Invalid configuration: ${problem}. See docs/server.md.`);
}

function applySchema(data: Record<string, string | undefined>): Config {
  try {
    return envSchema<Config>({ schema: ConfigSchema, data, env: false });
  } catch (error) {
    throw createConfigError((error as Error).message);
  }
}

/** Validates `environment` and applies the defaults. An empty variable counts as unset. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const config = applySchema(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));

  // The error that `new URL` would throw later contains the URL and therefore its password.
  for (const [name, value] of Object.entries(config)) {
    if (name.endsWith('_URL') && !URL.canParse(String(value))) {
      throw createConfigError(`${name} is not a URL (percent-encode special characters in a password)`);
    }
  }
  const proxies = config.TRUSTED_PROXIES?.split(',').map((proxy) => proxy.trim()) ?? [];
  if (!proxies.every((proxy) => ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy))) {
    throw createConfigError('TRUSTED_PROXIES must be a comma-separated list of IP addresses or CIDR ranges');
  }
  return config;
}

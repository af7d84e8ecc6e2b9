import envSchema from 'env-schema';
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
});

export type Config = Static<typeof ConfigSchema>;

/** Validates `environment` and applies the defaults. An empty variable counts as unset. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const data = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return envSchema<Config>({ schema: ConfigSchema, data, env: false });
  } catch (error) {
    throw new StartupError(`Invalid configuration: ${(error as Error).message}. See docs/server.md.`);
  }
}

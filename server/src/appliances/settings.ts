import { createConfigError, type Config } from '../config';

export interface ApplianceSettings {
  allowedOrigins: string[];
  tokenKey: Buffer;
}

function parseHttpOrigin(text: string): string | null {
  const url = URL.parse(text.trim());
  return url?.protocol === 'http:' || url?.protocol === 'https:' ? url.origin : null;
}

/** Returns null if the allowlist is empty, which disables ovens. */
export function loadApplianceSettings(config: Config): ApplianceSettings | null {
  if (!config.HOME_ASSISTANT_ORIGINS) return null;
  if (!config.APPLIANCE_TOKEN_KEY) {
    throw createConfigError('HOME_ASSISTANT_ORIGINS requires APPLIANCE_TOKEN_KEY');
  }
  const allowedOrigins = config.HOME_ASSISTANT_ORIGINS.split(',').map((entry, index) => {
    const origin = parseHttpOrigin(entry);
    if (origin) return origin;
    throw createConfigError(`Entry ${index + 1} of HOME_ASSISTANT_ORIGINS is not an http or https URL`);
  });
  return { allowedOrigins, tokenKey: Buffer.from(config.APPLIANCE_TOKEN_KEY, 'hex') };
}

/** Returns the allowed origin that `address` names, or null. `address` may have a path or lack a scheme. */
export function findAllowedOrigin({ allowedOrigins }: ApplianceSettings, address: string): string | null {
  const text = address.trim();
  const candidates = text.includes('://') ? [text] : [`https://${text}`, `http://${text}`];
  return candidates.map(parseHttpOrigin).find((origin) => origin && allowedOrigins.includes(origin)) ?? null;
}

import type { Config } from './config';

/** The external systems. An entry point passes real or fake implementations to `buildApp`. */
export type Gateways = Record<string, unknown>;

export function createGateways(_config: Config): Gateways {
  return {};
}

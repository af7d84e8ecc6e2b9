import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { DataSource } from 'typeorm';
import type { Config } from './config';
import type { Gateways } from './gateways';

export interface AppContext {
  config: Config;
  dataSource: DataSource;
  gateways: Gateways;
}

/** A feature's routes. `buildApp` registers the plugin with the `AppContext` as its options. */
export type RoutePlugin = FastifyPluginAsyncTypebox<AppContext>;

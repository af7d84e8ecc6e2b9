import type { Oven, OvenSetting, OvenStatus } from '../../../domain';

export interface ReportedAppliance extends Oven {
  /** The gateway's id for the appliance. */
  haId: string;
  brand: string;
  name: string;
}

export type KnownAppliance = Pick<ReportedAppliance, 'haId' | 'programs'>;

export interface GatewayCommand extends OvenSetting {
  haId: string;
}

/** The ovens of one linked account. Every method rejects with `GatewayError`. */
export interface ApplianceGateway {
  /** `knownAppliances` supplies what an oven reports only at times, such as its programs. */
  list(knownAppliances?: KnownAppliance[]): Promise<ReportedAppliance[]>;
  /** Starts the oven with a single attempt. */
  send(command: GatewayCommand): Promise<void>;
  status(haId: string): Promise<OvenStatus>;
}

export interface ApplianceAccount {
  linkId: string;
  origin: string;
  token: string;
}

export type ApplianceGatewayFactory = (account: ApplianceAccount) => ApplianceGateway;

/** After `outcome_unknown` the oven may have started. After any other code it has not. */
export type GatewayErrorCode = 'hub_unreachable' | 'token_rejected' | 'command_refused' | 'outcome_unknown';

export class GatewayError extends Error {
  constructor(
    readonly code: GatewayErrorCode,
    message: string,
  ) {
    super(message);
  }
}

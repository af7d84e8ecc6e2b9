import { In, Not, type EntityManager } from 'typeorm';
import type { AppContext } from '../context';
import type { Member } from '../households/access';
import { lockHousehold } from '../households/revisions';
import { ApiError } from '../http/errors';
import { createId } from '../ids';
import { ApplianceEntity, ApplianceLinkEntity, type ApplianceLinkRow, type ApplianceRow } from './entities';
import { GatewayError, type ApplianceGateway, type ReportedAppliance } from './gateway';
import { findAllowedOrigin, type ApplianceSettings } from './settings';
import { decryptToken, encryptToken } from './tokenCipher';

export interface ApplianceContext extends AppContext {
  /** Null if the operator has not enabled ovens. */
  settings: ApplianceSettings | null;
}

export interface LinkState {
  /** `unreachable` is an active link whose Home Assistant did not answer just now. */
  status: ApplianceLinkRow['status'] | 'unreachable';
  appliances: ApplianceRow[];
}

export function findLink({ dataSource }: AppContext, householdId: string): Promise<ApplianceLinkRow | null> {
  return dataSource.manager.findOneBy(ApplianceLinkEntity, { householdId });
}

export function listAppliances(manager: EntityManager, linkId: string): Promise<ApplianceRow[]> {
  return manager.find(ApplianceEntity, { where: { linkId }, order: { name: 'ASC', haId: 'ASC' } });
}

/** Returns null if the link has expired, its origin is no longer allowed or its token no longer decrypts. */
function openGateway(
  { settings, gateways }: ApplianceContext,
  link: ApplianceLinkRow,
): ApplianceGateway | null {
  if (link.status === 'expired' || !settings?.allowedOrigins.includes(link.accountRef)) return null;
  const token = decryptToken(settings.tokenKey, link.id, link.encryptedToken);
  return token === null
    ? null
    : gateways.createApplianceGateway({ linkId: link.id, origin: link.accountRef, token });
}

/**
 * Runs `operation` and returns its result or its `GatewayError`. A rejected token expires the link, because
 * Home Assistant can ban an IP address that repeats a failed login.
 */
export async function callGateway<Result>(
  context: ApplianceContext,
  link: ApplianceLinkRow,
  operation: (gateway: ApplianceGateway) => Promise<Result>,
): Promise<Result | GatewayError> {
  const gateway = openGateway(context, link);
  if (!gateway) return new GatewayError('token_rejected', 'The link has expired.');
  try {
    return await operation(gateway);
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    if (error.code === 'token_rejected') {
      await context.dataSource.manager.update(ApplianceLinkEntity, { id: link.id }, { status: 'expired' });
    }
    return error;
  }
}

async function storeAppliances(manager: EntityManager, linkId: string, reported: ReportedAppliance[]) {
  await manager.delete(ApplianceEntity, { linkId, haId: Not(In(reported.map(({ haId }) => haId))) });
  const rows = reported.map((appliance) => ({ ...appliance, linkId, type: 'oven' as const }));
  if (rows.length > 0) await manager.upsert(ApplianceEntity, rows, ['linkId', 'haId']);
  return listAppliances(manager, linkId);
}

/** Reads the ovens from the gateway and stores them. Without an answer, the known ovens are offline. */
export async function refreshAppliances(
  context: ApplianceContext,
  link: ApplianceLinkRow,
): Promise<LinkState> {
  const { dataSource } = context;
  const knownAppliances = await listAppliances(dataSource.manager, link.id);
  const reported = await callGateway(context, link, (gateway) => gateway.list(knownAppliances));
  if (reported instanceof GatewayError) {
    return {
      status: reported.code === 'token_rejected' ? 'expired' : 'unreachable',
      appliances: knownAppliances.map((appliance) => ({ ...appliance, status: 'offline' })),
    };
  }

  const appliances = await dataSource.transaction(async (manager) => {
    const lockedLink = await manager.findOne(ApplianceLinkEntity, {
      where: { id: link.id },
      lock: { mode: 'for_no_key_update' },
    });
    return lockedLink ? storeAppliances(manager, link.id, reported) : [];
  });
  return { status: 'active', appliances };
}

/** Replaces the household's link, but only after Home Assistant has accepted `token`. */
export async function createLink(
  context: ApplianceContext,
  { id: userId, householdId }: Pick<Member, 'id' | 'householdId'>,
  { address, token }: { address: string; token: string },
): Promise<{ link: ApplianceLinkRow; state: LinkState }> {
  const { dataSource, settings } = context;
  if (!settings) throw new ApiError(409, 'ovens_not_enabled', 'HOME_ASSISTANT_ORIGINS is empty.');
  const origin = findAllowedOrigin(settings, address);
  if (!origin) throw new ApiError(400, 'address_not_allowed', 'address is not in HOME_ASSISTANT_ORIGINS.');

  const id = createId();
  const link: ApplianceLinkRow = {
    id,
    householdId,
    linkedBy: userId,
    accountRef: origin,
    encryptedToken: encryptToken(settings.tokenKey, id, token.trim()),
    status: 'active',
  };
  const reported = await callGateway(context, link, (gateway) => gateway.list());
  if (reported instanceof GatewayError) {
    const code = reported.code === 'token_rejected' ? 'token_rejected' : 'hub_unreachable';
    throw new ApiError(409, code, 'Home Assistant did not list its devices.');
  }

  const appliances = await dataSource.transaction(async (manager) => {
    await lockHousehold(manager, householdId);
    await manager.delete(ApplianceLinkEntity, { householdId });
    await manager.insert(ApplianceLinkEntity, link);
    return storeAppliances(manager, id, reported);
  });
  return { link, state: { status: 'active', appliances } };
}

export async function deleteLink({ dataSource }: AppContext, householdId: string): Promise<void> {
  await dataSource.manager.delete(ApplianceLinkEntity, { householdId });
}

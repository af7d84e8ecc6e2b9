import { Type, type Static } from 'typebox';
import type { OvenSetting, OvenStatus } from '../../../../domain';
import type { KnownAppliance, ReportedAppliance } from '../gateway';
import type { HomeAssistantConnection } from './connection';

const OptionalTextSchema = Type.Optional(Type.Union([Type.String(), Type.Null()]));

const DeviceEntrySchema = Type.Object({
  id: Type.String(),
  name: OptionalTextSchema,
  name_by_user: OptionalTextSchema,
  manufacturer: OptionalTextSchema,
  model: Type.Optional(Type.Unknown()),
});

const EntityEntrySchema = Type.Object({
  entity_id: Type.String(),
  platform: Type.String(),
  device_id: OptionalTextSchema,
  translation_key: OptionalTextSchema,
});

const StateSchema = Type.Object({
  entity_id: Type.String(),
  state: Type.String(),
  attributes: Type.Record(Type.String(), Type.Unknown()),
});

export type Entity = Static<typeof EntityEntrySchema> & Static<typeof StateSchema>;
export type Device = Static<typeof DeviceEntrySchema> & { entities: Entity[] };

export interface ServiceCall {
  domain: string;
  service: string;
  service_data: object;
}

/** The part of the gateway that differs between Home Assistant's integrations. */
export interface OvenIntegration {
  /** The `platform` of the integration's entities. */
  domain: string;
  isOven(device: Device): boolean;
  getStatus(device: Device): OvenStatus;
  isRemoteStartEnabled(device: Device): boolean;
  listPrograms(
    device: Device,
    knownPrograms: KnownAppliance['programs'],
    connection: HomeAssistantConnection,
  ): Promise<ReportedAppliance['programs']>;
  createStartCall(
    device: Device,
    setting: OvenSetting,
    connection: HomeAssistantConnection,
  ): Promise<ServiceCall>;
}

/** Returns the devices that have an enabled entity of one of `platforms`, with those entities' states. */
export async function readDevices(
  connection: HomeAssistantConnection,
  platforms: string[],
): Promise<Device[]> {
  const devices = await connection.request(
    { type: 'config/device_registry/list' },
    Type.Array(DeviceEntrySchema),
  );
  const entries = await connection.request(
    { type: 'config/entity_registry/list' },
    Type.Array(EntityEntrySchema),
  );
  const states = await connection.request({ type: 'get_states' }, Type.Array(StateSchema));

  const statesById = new Map(states.map((state) => [state.entity_id, state]));
  const entities = entries.flatMap((entry) => {
    const state = statesById.get(entry.entity_id);
    return state && platforms.includes(entry.platform) ? [{ ...entry, ...state }] : [];
  });
  return devices
    .map((device) => ({ ...device, entities: entities.filter((entity) => entity.device_id === device.id) }))
    .filter((device) => device.entities.length > 0);
}

/** Entity ids depend on the language and on renames; translation keys do not. */
export function findEntity(device: Device, translationKey: string): Entity | undefined {
  return device.entities.find((entity) => entity.translation_key === translationKey);
}

export function getEntityState(device: Device, translationKey: string): string {
  return findEntity(device, translationKey)?.state ?? 'unavailable';
}

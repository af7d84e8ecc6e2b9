import { randomUUID } from 'node:crypto';
import { readBody } from './clients';

export function createOperation(fields: object, id: string = randomUUID()) {
  return { type: 'create', id, fields };
}

export function sendOperations(client, url: string, operations: object[], mutationId: string = randomUUID()) {
  return client.put(url, { mutationId, operations });
}

/** Creates one row and returns the id of the row that holds it. */
export async function createRow(client, url: string, fields: object): Promise<string> {
  return readBody(await sendOperations(client, url, [createOperation(fields)])).results[0].id;
}

export async function readItems(client, url: string) {
  return readBody(await client.get(url)).items;
}

export async function readChanges(client, since = 0, waitMs = 0) {
  return readBody(await client.get(`/changes?since=${since}&waitMs=${waitMs}`));
}

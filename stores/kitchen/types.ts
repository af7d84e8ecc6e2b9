import type { Kitchen, Mutation } from '../../domain';
import type { Household } from '../../services/api/types';

/** The household's data as of `revision`, exactly as the server sent it. */
export interface Snapshot {
  revision: number;
  /** The newest mutation that the snapshot includes. A server restored from an older backup does not know it. */
  lastMutationId?: string;
  household: Household;
  kitchen: Kitchen;
}

export interface QueuedMutation {
  mutationId: string;
  mutation: Mutation;
  /** Milliseconds since the epoch. */
  createdAt: number;
  /** Names the affected items in a conflict toast or a refusal banner. */
  label: string;
  /** Once true, the mutation never changes: the server may already have applied it. */
  wasSent: boolean;
  /** The revision with which the server acknowledged the mutation; null until then. */
  revision: number | null;
}

/** A mutation that the server refused or the storage lost, kept until the user dismisses its banner. */
export interface Refusal {
  mutationId: string;
  label: string;
  code: string;
}

export interface PersistedKitchenState {
  /** null until the first response of the server. */
  snapshot: Snapshot | null;
  queue: QueuedMutation[];
  refusals: Refusal[];
}

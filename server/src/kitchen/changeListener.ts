import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from '../database/dataSource';
import { HOUSEHOLD_CHANGES_CHANNEL } from '../households/revisions';

export interface ChangeSubscription {
  /** Resolves to true if the household may have changed since subscribing, or to false after `timeoutMs`. */
  wait(timeoutMs: number): Promise<boolean>;
  unsubscribe(): void;
}

/** Receives every API process's change notifications over one connection, so a waiting request holds none. */
export class ChangeListener {
  private readonly callbacksByHouseholdId = new Map<string, Set<(hasChanged: boolean) => void>>();
  private connection: Promise<pg.Client> | null = null;
  private isClosed = false;

  constructor(private readonly databaseUrl: string) {}

  /** Subscribe before reading the revision: a change between the two is then not missed. */
  async subscribe(householdId: string): Promise<ChangeSubscription> {
    if (!this.isClosed) await (this.connection ??= this.connect());

    let settle: (hasChanged: boolean) => void = () => {};
    const outcome = new Promise<boolean>((resolve) => (settle = resolve));
    const callbacks = this.callbacksByHouseholdId.get(householdId) ?? new Set();
    this.callbacksByHouseholdId.set(householdId, callbacks.add(settle));

    return {
      wait: (timeoutMs) => {
        const timer = setTimeout(settle, this.isClosed ? 0 : timeoutMs, false);
        return outcome.finally(() => clearTimeout(timer));
      },
      unsubscribe: () => {
        callbacks.delete(settle);
        if (callbacks.size === 0) this.callbacksByHouseholdId.delete(householdId);
      },
    };
  }

  /** Ends every wait and the connection. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.settleAll(false);
    const client = await this.connection?.catch(() => null);
    await client?.end();
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      application_name: 'sorrel-listener',
      keepAlive: true,
    });
    client.on('notification', ({ payload = '' }) => {
      this.callbacksByHouseholdId.get(payload)?.forEach((settle) => settle(true));
    });
    client.on('error', () => void client.end());

    try {
      await client.connect();
      await client.query(`LISTEN ${HOUSEHOLD_CHANGES_CHANNEL}`);
    } catch (error) {
      this.connection = null;
      void client.end();
      throw error;
    }
    // Notifications may have been lost, so waiting requests read again. The next one reconnects.
    client.once('end', () => {
      this.connection = null;
      this.settleAll(true);
    });
    return client;
  }

  private settleAll(hasChanged: boolean): void {
    this.callbacksByHouseholdId.forEach((callbacks) => callbacks.forEach((settle) => settle(hasChanged)));
  }
}

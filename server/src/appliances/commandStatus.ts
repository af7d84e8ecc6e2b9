import { In, type DataSource } from 'typeorm';
import { MINUTE_MS, type OvenStatus } from '../../../domain';
import { ApplianceCommandEntity, type ApplianceCommandRow, type ApplianceLinkRow } from './entities';
import { GatewayError } from './gateway';
import { callGateway, listAppliances, type ApplianceContext } from './links';

/** Home Assistant has no command ids, so a start counts as failed if the oven is not running by then. */
const START_TIMEOUT_MS = 90_000;
/** How long after its planned end a command still counts as the state of its step. */
const GRACE_MINUTES = 30;

type CommandChange = Partial<Pick<ApplianceCommandRow, 'state' | 'error' | 'isFinished'>>;

function isCurrent({ createdAt, payload }: ApplianceCommandRow): boolean {
  return Date.now() - createdAt.getTime() < (payload.minutes + GRACE_MINUTES) * MINUTE_MS;
}

function getCommandChange(command: ApplianceCommandRow, ovenStatus: OvenStatus): CommandChange | null {
  const isTimedOut = Date.now() - command.createdAt.getTime() > START_TIMEOUT_MS;
  // A command stays pending only if its API process ended during the call.
  if (command.state === 'pending') return isTimedOut ? { state: 'failed', error: 'outcome_unknown' } : null;
  if (command.state === 'running' && (ovenStatus === 'idle' || !isCurrent(command)))
    return { isFinished: true };
  if (ovenStatus === 'error') return { state: 'failed', error: 'oven_error' };
  if (command.state === 'running') return null;
  if (ovenStatus === 'running') return { state: 'running' };
  return isTimedOut ? { state: 'failed', error: 'start_timeout' } : null;
}

/** Advances each open command of `link` according to the status of its oven. */
export async function refreshCommands(context: ApplianceContext, link: ApplianceLinkRow): Promise<void> {
  const { manager } = context.dataSource;
  const openCommands = await manager.findBy(ApplianceCommandEntity, {
    linkId: link.id,
    state: In(['pending', 'sent', 'running']),
    isFinished: false,
  });
  if (openCommands.length === 0) return;

  let hasGatewayFailed = false;
  for (const { id: applianceId, haId } of await listAppliances(manager, link.id)) {
    const commands = openCommands.filter((command) => command.applianceId === applianceId);
    if (commands.length === 0) continue;
    const status: OvenStatus | GatewayError = hasGatewayFailed
      ? 'offline'
      : await callGateway(context, link, (gateway) => gateway.status(haId));
    hasGatewayFailed ||= status instanceof GatewayError;

    for (const command of commands) {
      const change = getCommandChange(command, status instanceof GatewayError ? 'offline' : status);
      const criteria = { linkId: link.id, id: command.id, state: command.state };
      if (change) await manager.update(ApplianceCommandEntity, criteria, change);
    }
  }
}

/** Lists the latest command of each step of the recipe, unless it has finished or is too old to matter. */
export async function listCurrentCommands(
  dataSource: DataSource,
  linkId: string,
  recipeId: string,
): Promise<ApplianceCommandRow[]> {
  const latestCommands = await dataSource.query<ApplianceCommandRow[]>(
    `SELECT DISTINCT ON ("stepIndex") * FROM appliance_commands
     WHERE "linkId" = $1 AND "recipeId" = $2 ORDER BY "stepIndex", "createdAt" DESC`,
    [linkId, recipeId],
  );
  return latestCommands.filter((command) => !command.isFinished && isCurrent(command));
}

export async function pruneCommands(dataSource: DataSource): Promise<void> {
  await dataSource.query(`DELETE FROM appliance_commands WHERE "createdAt" < now() - interval '30 days'`);
}

import { isDeepStrictEqual } from 'node:util';
import { findSendBlocker, fitSettingToOven } from '../../../domain';
import { getDatabaseError } from '../database/errors';
import { ApiError } from '../http/errors';
import { findRecipe } from '../recipes/findRecipe';
import { refreshCommands } from './commandStatus';
import { ApplianceCommandEntity, type ApplianceCommandRow, type ApplianceLinkRow } from './entities';
import { GatewayError, type GatewayCommand } from './gateway';
import { callGateway, refreshAppliances, type ApplianceContext } from './links';
import type { CommandRequest } from './schemas';

const UNIQUE_VIOLATION = '23505';
const MAX_ERROR_DETAIL_LENGTH = 300;

/** Derives the command from the recipe and the oven's current state, or refuses the request. */
async function prepareCommand(
  context: ApplianceContext,
  link: ApplianceLinkRow,
  { applianceId, recipeId, stepIndex, expectedSetting }: CommandRequest,
): Promise<GatewayCommand> {
  const recipe = await findRecipe(context.dataSource.manager, link.householdId, recipeId);
  if (!recipe) throw new ApiError(404, 'recipe_not_found', 'No recipe has the id recipeId.');
  const step = recipe.applianceSteps.find((candidate) => candidate.stepIndex === stepIndex);
  if (!step) throw new ApiError(409, 'setting_changed', `Step ${stepIndex} has no oven setting.`);

  const { status, appliances } = await refreshAppliances(context, link);
  if (status === 'expired') throw new ApiError(409, 'link_expired', 'The appliance link has expired.');
  if (status === 'unreachable') throw new ApiError(409, 'hub_unreachable', 'Home Assistant did not answer.');
  const appliance = appliances.find(({ id }) => id === applianceId);
  if (!appliance) throw new ApiError(404, 'appliance_not_found', 'No appliance has the id applianceId.');

  const blocker = findSendBlocker(step, appliance);
  if (blocker) throw new ApiError(409, blocker, `The appliance cannot start the step: ${blocker}.`);
  const setting = fitSettingToOven(step, appliance);
  if (!isDeepStrictEqual(setting, { ...expectedSetting })) {
    throw new ApiError(409, 'setting_changed', `expectedSetting differs from ${JSON.stringify(setting)}.`);
  }
  return { haId: appliance.haId, ...setting };
}

/** The unique indexes on the id and on an appliance's unconfirmed start let one request through, in any process. */
async function reserveCommand(
  context: ApplianceContext,
  link: ApplianceLinkRow,
  request: CommandRequest,
): Promise<GatewayCommand> {
  const { id, applianceId, recipeId, stepIndex, expectedSetting: payload } = request;
  const command = await prepareCommand(context, link, request);
  await refreshCommands(context, link);
  try {
    const row = { id, linkId: link.id, applianceId, recipeId, stepIndex, payload, state: 'pending' as const };
    await context.dataSource.manager.insert(ApplianceCommandEntity, row);
  } catch (error) {
    if (getDatabaseError(error)?.code !== UNIQUE_VIOLATION) throw error;
    throw new ApiError(409, 'oven_busy', 'Another command is starting the appliance.');
  }
  return command;
}

function describeFailure({ code, message }: GatewayError) {
  const errorDetail = code === 'command_refused' ? message.slice(0, MAX_ERROR_DETAIL_LENGTH) : null;
  return { state: 'failed' as const, error: code, errorDetail };
}

/** Starts the oven at most once per `request.id`. A repeated request returns the stored command. */
export async function sendCommand(
  context: ApplianceContext,
  link: ApplianceLinkRow,
  request: CommandRequest,
): Promise<ApplianceCommandRow> {
  const commands = context.dataSource.getRepository(ApplianceCommandEntity);
  const key = { linkId: link.id, id: request.id };
  const storedCommand = await commands.findOneBy(key);
  if (storedCommand) return storedCommand;

  let command: GatewayCommand;
  try {
    command = await reserveCommand(context, link, request);
  } catch (error) {
    const concurrentCommand = await commands.findOneBy(key);
    if (concurrentCommand) return concurrentCommand;
    throw error;
  }

  const result = await callGateway(context, link, (gateway) => gateway.send(command));
  await commands.update(key, result instanceof GatewayError ? describeFailure(result) : { state: 'sent' });
  return commands.findOneByOrFail(key);
}

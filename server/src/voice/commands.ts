import type { EntityManager } from 'typeorm';
import type { UnitSystem } from '../../../domain';
import type { AppContext } from '../context';
import { createRateLimiter, type RateLimiter } from '../http/rateLimits';
import { lockUser } from '../users/readUser';
import { describeDinner, describeIngredients, readStep, startDinner, startRecipe } from './cookingCommands';
import { VoiceLinkEntity } from './entities';
import type { VoiceLink } from './links';
import { addItems, describeList, removeItems } from './listCommands';

/** The longest spoken text that a route accepts. It cannot name more items than one mutation holds. */
export const MAX_SPOKEN_TEXT_LENGTH = 1000;

export const RELINK_TEXT =
  "Your Sorrel account isn't linked. To link it again, open Sorrel and go to More, then Voice and Devices.";
const NO_HOUSEHOLD_TEXT = "You're not in a household yet. Open Sorrel to create or join one.";

export type VoiceCommand =
  | { intent: 'add' | 'remove'; item: string }
  | { intent: 'startRecipe'; title: string }
  | {
      intent: 'readList' | 'readDinner' | 'startDinner' | 'readIngredients' | 'next' | 'previous' | 'repeat';
    };

/** Limits a user's requests over all platforms. Its key is the user id, since a platform's users share addresses. */
export function createCommandLimiter(context: AppContext): RateLimiter {
  return createRateLimiter(context, { name: 'voice-user', points: 120, durationSeconds: 60 });
}

/**
 * Runs `command` in the current household of the link's user and returns the answer. It is one transaction,
 * which joins that of `manager` if it has one. `defaultUnitSystem` applies if the user has chosen none.
 */
export function runCommand(
  manager: EntityManager,
  link: VoiceLink,
  command: VoiceCommand,
  defaultUnitSystem: UnitSystem = 'metric',
): Promise<string> {
  return manager.transaction(async (transaction) => {
    const user = await lockUser(transaction, link.userId);
    await transaction.update(VoiceLinkEntity, { id: link.id }, { lastUsedAt: new Date() });
    if (user.householdId === null) return NO_HOUSEHOLD_TEXT;

    const member = {
      ...user,
      householdId: user.householdId,
      unitSystem: user.unitSystem ?? defaultUnitSystem,
    };
    switch (command.intent) {
      case 'add':
        return addItems(transaction, member, command.item);
      case 'remove':
        return removeItems(transaction, member, command.item);
      case 'readList':
        return describeList(transaction, member);
      case 'readDinner':
        return describeDinner(transaction, member);
      case 'startDinner':
        return startDinner(transaction, member);
      case 'startRecipe':
        return startRecipe(transaction, member, command.title);
      case 'readIngredients':
        return describeIngredients(transaction, member);
      case 'next':
        return readStep(transaction, member, 1);
      case 'previous':
        return readStep(transaction, member, -1);
      case 'repeat':
        return readStep(transaction, member, 0);
    }
  });
}

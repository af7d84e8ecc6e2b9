import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/errors';
import type { User } from '../users/schemas';
import type { Household } from './schemas';

export type Member = User & { householdId: string };

export function createHouseholdRequiredError(): ApiError {
  return new ApiError(403, 'household_required', 'The user is not a member of a household.');
}

/** Returns the signed-in user, or refuses the request if the user has no household. */
export function requireMember({ user }: Pick<FastifyRequest, 'user'>): Member {
  if (user.householdId === null) throw createHouseholdRequiredError();
  return { ...user, householdId: user.householdId };
}

export function hasMember(household: Household, userId: string): boolean {
  return household.members.some(({ id }) => id === userId);
}

import { isValidEmail } from '../../../domain';
import type { AppContext } from '../context';
import { isConstraintViolation } from '../database/errors';
import { ApiError } from '../http/errors';
import { parseName } from '../http/names';
import { createId } from '../ids';
import { UserEntity } from '../users/entities';
import { hashPassword, verifyPassword } from './passwords';
import type { Credentials, Session, SignUp } from './schemas';
import { startSession } from './sessions';

export function parseEmail(text: string): string {
  const email = text.trim().toLowerCase();
  if (!isValidEmail(email)) throw new ApiError(400, 'invalid_email', 'email is not a valid address.');
  return email;
}

export async function signUp({ config, dataSource }: AppContext, input: SignUp): Promise<Session> {
  const user = {
    id: createId(),
    email: parseEmail(input.email),
    displayName: parseName(input.displayName, 'displayName'),
    passwordHash: await hashPassword(input.password, config.PASSWORD_HASH_COST),
  };
  try {
    await dataSource.manager.insert(UserEntity, user);
  } catch (error) {
    if (!isConstraintViolation(error, 'users_email_unique')) throw error;
    throw new ApiError(409, 'email_taken', 'An account with this email exists.');
  }
  return startSession(dataSource.manager, user.id);
}

export async function logIn({ config, dataSource }: AppContext, input: Credentials): Promise<Session> {
  const user = await dataSource.manager.findOneBy(UserEntity, { email: parseEmail(input.email) });
  const isCorrect = await verifyPassword(
    input.password,
    user?.passwordHash ?? null,
    config.PASSWORD_HASH_COST,
  );
  if (!user || !isCorrect) throw createInvalidCredentialsError();

  return dataSource.transaction(async (manager) => {
    // A reset that committed during the comparison must not leave a session for the old password.
    const currentUser = await manager.findOne(UserEntity, {
      where: { id: user.id },
      lock: { mode: 'pessimistic_read' },
    });
    if (currentUser?.passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
    return startSession(manager, user.id);
  });
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'email or password is incorrect.');
}

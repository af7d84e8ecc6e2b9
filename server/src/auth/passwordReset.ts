import { VERIFICATION_CODE_LIFETIME_MINUTES } from '../../../domain';
import type { AppContext } from '../context';
import type { Email } from '../messaging/mailer';
import { UserEntity } from '../users/entities';
import { revokeLink } from '../voice/links';
import { VOICE_PLATFORMS } from '../voice/platforms';
import { parseEmail } from './emailAccounts';
import { SessionEntity } from './entities';
import { hashPassword } from './passwords';
import type { PasswordReset, Session } from './schemas';
import { startSession } from './sessions';
import { consumeCode, createInvalidCodeError, issueCode, verifyCode } from './verificationCodes';

/**
 * Returns the email to send, or null if no account has the address. A code is stored in both cases,
 * so the response time, the resend delay and the attempt limit do not reveal which case applies.
 */
export async function startPasswordReset(context: AppContext, email: string): Promise<Email | null> {
  const { code } = await issueCode(context, email);
  if (!(await context.dataSource.manager.existsBy(UserEntity, { email }))) return null;
  return {
    to: email,
    subject: 'Your Sorrel password reset code',
    text:
      `${code} is your code to reset your Sorrel password. It expires in ${VERIFICATION_CODE_LIFETIME_MINUTES} minutes.\n\n` +
      "If you didn't ask for it, you can ignore this email. Your password stays the same.\n",
  };
}

/** Sets the password, ends the user's sessions and voice links, and starts a new session. */
export async function confirmPasswordReset(context: AppContext, input: PasswordReset): Promise<Session> {
  const email = parseEmail(input.email);
  const storedCode = await verifyCode(context, email, input.code);
  const passwordHash = await hashPassword(input.password, context.config.PASSWORD_HASH_COST);

  return context.dataSource.transaction(async (manager) => {
    await consumeCode(manager, storedCode);
    const user = await manager.findOneBy(UserEntity, { email });
    if (!user) throw createInvalidCodeError();

    await manager.update(UserEntity, { id: user.id }, { passwordHash });
    await manager.delete(SessionEntity, { userId: user.id });
    for (const platform of VOICE_PLATFORMS) await revokeLink(manager, user.id, platform);
    return startSession(manager, user.id);
  });
}

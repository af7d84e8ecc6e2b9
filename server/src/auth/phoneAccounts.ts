import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { VERIFICATION_CODE_LIFETIME_MINUTES } from '../../../domain';
import type { AppContext } from '../context';
import { ApiError } from '../http/errors';
import { parseName } from '../http/names';
import { createId } from '../ids';
import type { SmsGateway } from '../messaging/smsGateway';
import { UserEntity } from '../users/entities';
import type { PhoneNumberInput, PhoneVerification, Session } from './schemas';
import { startSession } from './sessions';
import { consumeCode, deleteCode, issueCode, verifyCode } from './verificationCodes';

/** Returns the number in E.164 format. `region` applies if the number has no country code. */
export function parsePhone({ phone, region = '' }: PhoneNumberInput): string {
  const country = region.toUpperCase();
  const phoneNumber = parsePhoneNumberFromString(phone, isSupportedCountry(country) ? country : undefined);
  // isValid() would refuse number ranges that were assigned after the library's release.
  if (!phoneNumber?.isPossible()) throw new ApiError(400, 'invalid_phone', 'phone is not a phone number.');
  return phoneNumber.number;
}

/** Groups the digits of an E.164 number: "+1 202 555 0100". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export async function sendSignInCode(context: AppContext, sms: SmsGateway, phone: string): Promise<void> {
  const { code, ...storedCode } = await issueCode(context, phone);
  const text = `${code} is your Sorrel code. It expires in ${VERIFICATION_CODE_LIFETIME_MINUTES} minutes.`;
  try {
    await sms.send({ to: phone, text });
  } catch (cause) {
    // Without the row, the resend delay does not apply to the retry.
    await deleteCode(context.dataSource.manager, storedCode);
    throw new ApiError(502, 'delivery_failed', 'The SMS gateway did not accept the message.', {}, { cause });
  }
}

/** Signs in the owner of the number, creating the account on first use. */
export async function logInByPhone(context: AppContext, input: PhoneVerification): Promise<Session> {
  const phone = parsePhone(input);
  const storedCode = await verifyCode(context, phone, input.code);

  return context.dataSource.transaction(async (manager) => {
    await consumeCode(manager, storedCode);
    const user = await manager.findOneBy(UserEntity, { phone });
    if (user) return startSession(manager, user.id);

    // The rollback restores the code, so the client can repeat the request with a name.
    if (input.displayName === undefined) {
      throw new ApiError(400, 'display_name_required', 'displayName is required for a new account.');
    }
    const id = createId();
    await manager.insert(UserEntity, { id, phone, displayName: parseName(input.displayName, 'displayName') });
    return startSession(manager, id);
  });
}

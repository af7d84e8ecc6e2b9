import { LIMITS } from '../../domain';
import { getErrorCode, STORAGE_CORRUPT_CODE, UNREACHABLE_CODE } from './errors';

const FALLBACK_MESSAGE = 'Something went wrong, try again';

const MESSAGES_BY_CODE = new Map<string, string>([
  [UNREACHABLE_CODE, "Can't reach the server, try again"],
  [STORAGE_CORRUPT_CODE, 'Data on this phone was damaged. Check your latest changes'],
  ['rate_limited', 'Too many tries. Wait a few minutes and try again'],
  ['payload_too_large', "That's too large to send"],

  ['invalid_email', 'Enter an email like you@example.com'],
  ['email_taken', 'This email already has an account. Sign in instead'],
  ['invalid_credentials', "That email and password don't match"],
  ['invalid_phone', 'Check the number, or start it with + and the country code'],
  ['invalid_code', 'That code is wrong or has expired'],
  ['resend_too_soon', 'We just sent a code. Wait half a minute to ask for another'],
  ['delivery_failed', "We couldn't send the code, try again"],
  ['display_name_required', 'Enter your name'],
  ['method_unavailable', "This isn't available right now. Sign in with your email and password"],
  ['invalid_time_zone', "Check your phone's time zone and try again"],
  ['invite_not_found', 'No household has this code. Check it and try again'],
  ['invite_expired', "Code expired. Ask the household's owner for a new one"],
  ['household_full', `This household is full: it has ${LIMITS.householdMembers} members`],
  ['already_in_household', "You're already in a household"],
  ['household_required', "You're no longer in that household"],
  ['owner_required', "Only the household's owner can do that"],
  ['owner_cannot_leave', 'Make someone else the owner before you leave'],
  ['member_not_found', "They're no longer in the household"],
  ['confirmation_mismatch', 'The household has just changed. Check it and try again'],
  ['invalid_name', `Names need 1 to ${LIMITS.nameLength} characters`],
  ['invalid_quantity', 'Quantities go from 0.001 to 1,000,000'],
  ['invalid_recipe', 'Someone else changed the steps. Edit the recipe again'],
  ['invalid_image', 'Choose a JPEG, PNG or WebP photo'],
  ['image_too_large', 'That photo is too large'],
  ['upload_busy', "We're busy with other photos. Try again in a minute"],
  ['item_limit_reached', "There's no room for more. Remove some first"],
  ['item_not_found', 'Someone else removed it'],
  ['past_week_read_only', "Past weeks can't be changed"],
  ['recipe_not_found', 'That recipe was deleted'],

  ['platform_not_configured', "This assistant isn't set up on this Sorrel server"],

  ['ovens_not_enabled', "Ovens aren't enabled on this Sorrel server"],
  [
    'address_not_allowed',
    "This address isn't allowed yet. Check it, or ask whoever runs your Sorrel server to add it",
  ],
  ['hub_unreachable', "Home Assistant didn't answer at this address"],
  ['token_rejected', "Home Assistant didn't accept the token. Create a new one"],
  ['link_expired', 'The oven link has expired'],
  ['appliance_not_found', 'That oven is no longer linked'],

  ['import_unreadable', "It's damaged, or it isn't a Paprika, JSON or zip file. Export it again"],
  ['import_no_recipes', 'We found no recipes in it. Export them in Paprika or schema.org format'],
  [
    'import_too_large',
    `It holds more than ${LIMITS.importUnpackedBytes / 2 ** 20} MB. Export fewer recipes at a time`,
  ],
  ['import_too_many_recipes', `It holds more than ${LIMITS.ownRecipes} recipes. Export fewer at a time`],
  ['import_running', 'Another import is still running. Try again when it has finished'],
  ['import_busy', "We're busy with other imports. Try again in a minute"],
]);

/** Returns the user's wording of an API or kitchen error code. */
export function getMessageForCode(code: string | null): string {
  return MESSAGES_BY_CODE.get(code ?? '') ?? FALLBACK_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return getMessageForCode(getErrorCode(error));
}

import { getCalendarDate } from '../../domain';
import { createLink } from '../src/appliances/links';
import { loadApplianceSettings } from '../src/appliances/settings';
import { signUp } from '../src/auth/emailAccounts';
import type { AppContext } from '../src/context';
import { createHousehold, joinHousehold } from '../src/households/membership';
import { UserEntity } from '../src/users/entities';
import { seedDemoKitchen } from './demoKitchen';
import { DEMO_MEMBER, DEMO_OWNER } from './demoLogins';
import { FAKE_OVEN_ADDRESS, FAKE_OVEN_SETTINGS } from './fakeOvens';

/** Creates the demo household, only in a database that has no users. */
export async function seedDemo(context: AppContext): Promise<void> {
  const { dataSource } = context;
  if (await dataSource.manager.exists(UserEntity)) return;

  const [owner, member] = await Promise.all([signUp(context, DEMO_OWNER), signUp(context, DEMO_MEMBER)]);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const household = await createHousehold(dataSource, owner.user.id, { name: 'Maple Street', timeZone });
  await joinHousehold(dataSource, member.user.id, household.inviteCode);
  await seedDemoKitchen(
    dataSource.manager,
    { id: owner.user.id, householdId: household.id },
    { id: member.user.id, householdId: household.id },
    getCalendarDate(Date.now(), timeZone),
  );
  await createLink(
    { ...context, settings: loadApplianceSettings({ ...context.config, ...FAKE_OVEN_SETTINGS }) },
    { id: owner.user.id, householdId: household.id },
    { address: FAKE_OVEN_ADDRESS, token: 'demo' },
  );
}

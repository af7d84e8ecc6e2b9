import { DEMO_OWNER } from '../../server/dev/demoLogins';
import {
  addMember,
  captureScreen,
  clickButton,
  createOwner,
  expect,
  failRequests,
  fillField,
  logIn,
  openMoreRow,
  openTab,
  stallRequests,
  test,
} from '../support';

const LONG_DISPLAY_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
const LONG_HOUSEHOLD_NAME = 'The Featherstonehaugh-Okonkwo farmhouse';
const OTHER_MEMBER_NAMES = 'Sam Noor Ada Ben Cleo Dev Eli Fay Gus Hana Ivo'.split(' ');

test('more', async ({ page, openApp }) => {
  await openApp(await logIn(DEMO_OWNER));
  await openTab(page, 'More');
  await captureScreen(page, 'more');
  await clickButton(page, 'Edit your name');
  await captureScreen(page, 'more-name');
  await clickButton(page, 'Close');
  await clickButton(page, /^Units/);
  await captureScreen(page, 'more-units');
  await clickButton(page, 'Close');
  await clickButton(page, /^Appearance/);
  await captureScreen(page, 'more-appearance');
  await clickButton(page, 'Close');
  await clickButton(page, 'Sign out');
  await captureScreen(page, 'more-sign-out');
});

test('feedback and about', async ({ page, owner, openApp }) => {
  await openMoreRow(await openApp(owner), 'Feedback');
  await captureScreen(page, 'feedback');
  await failRequests(page, '**/feedback');
  await fillField(page, 'Your message', 'A shelf for the spices that we use every week. '.repeat(12));
  await clickButton(page, 'Send');
  await captureScreen(page, 'feedback-unreachable');
  await clickButton(page, 'Back');
  await clickButton(page, 'About Sorrel');
  await captureScreen(page, 'about');
});

test('household of its owner', async ({ page, owner, member, openApp }) => {
  await addMember(owner, 'Noor');
  await openMoreRow(await openApp(owner), 'Household');
  await captureScreen(page, 'household');
  await clickButton(page, `Manage ${member.displayName}`);
  await captureScreen(page, 'household-member-actions');
  await clickButton(page, 'Close');
  await owner.api.post('/dev/age-invite', { hours: 49 });
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'household-expired');
  await clickButton(page, 'Delete household');
  await captureScreen(page, 'household-delete');
});

test('household dialogs', async ({ page, owner, member, openApp }) => {
  await openMoreRow(await openApp(owner), 'Household');
  await clickButton(page, 'Rename household');
  await captureScreen(page, 'household-rename');
  await clickButton(page, 'Close');
  await clickButton(page, 'Get a new code');
  await captureScreen(page, 'household-replace-code');
  await clickButton(page, 'Cancel');
  await clickButton(page, `Manage ${member.displayName}`);
  await clickButton(page, 'Make owner');
  await captureScreen(page, 'household-transfer');
  await clickButton(page, 'Cancel');
  await clickButton(page, `Manage ${member.displayName}`);
  await clickButton(page, 'Remove from household');
  await captureScreen(page, 'household-remove');
});

test('full household with long names', async ({ page, openApp }) => {
  const owner = await createOwner(LONG_DISPLAY_NAME, LONG_HOUSEHOLD_NAME);
  for (const name of OTHER_MEMBER_NAMES) await addMember(owner, name);
  await openApp(owner);
  await openTab(page, 'More');
  await captureScreen(page, 'more-long');
  await clickButton(page, /^Household/);
  await captureScreen(page, 'household-full');
  await clickButton(page, 'Back');
  await clickButton(page, 'Delete account');
  await captureScreen(page, 'delete-account-long');
});

test('dialogs with long names', async ({ page, openApp }) => {
  const owner = await createOwner('Mia', LONG_HOUSEHOLD_NAME);
  await addMember(owner, LONG_DISPLAY_NAME);
  await openMoreRow(await openApp(owner), 'Household');
  await captureScreen(page, 'household-long-member');
  await clickButton(page, `Manage ${LONG_DISPLAY_NAME}`);
  await captureScreen(page, 'household-member-actions-long');
  await failRequests(page, '**/members/*');
  await clickButton(page, 'Remove from household');
  await clickButton(page, 'Remove');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'household-remove-unreachable');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Delete household');
  await captureScreen(page, 'household-delete-long');
});

test('expired code of a member', async ({ page, owner, member, openApp }) => {
  await owner.api.post('/dev/age-invite', { hours: 49 });
  await openMoreRow(await openApp(member), 'Household');
  await captureScreen(page, 'household-expired-member');
});

test('offline household of a member, with long names', async ({ page, context, openApp }) => {
  const owner = await createOwner(LONG_DISPLAY_NAME, LONG_HOUSEHOLD_NAME);
  await openMoreRow(await openApp(await addMember(owner)), 'Household');
  await expect(page.getByText('Sam (you)')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'household-offline');
});

test('household before the first sync', async ({ page, owner, openApp }) => {
  await stallRequests(page, '**/changes?*');
  await openMoreRow(await openApp(owner), 'Household');
  await captureScreen(page, 'household-loading');
  await clickButton(page, 'Back');
  await clickButton(page, 'Delete account');
  await captureScreen(page, 'delete-account-loading');
  await failRequests(page, '**/changes?*');
  await page.reload();
  await openMoreRow(page, 'Household');
  await captureScreen(page, 'household-error');
});

test('leaving as a member', async ({ page, member, openApp }) => {
  await openMoreRow(await openApp(member), 'Delete account');
  await captureScreen(page, 'delete-account-member');
  await clickButton(page, 'Back');
  await clickButton(page, /^Household/);
  await clickButton(page, 'Leave household');
  await captureScreen(page, 'household-leave');
});

test('sign-out with unsent changes', async ({ page, context, owner, openApp }) => {
  await openApp(owner);
  await openTab(page, 'List');
  await expect(page.getByText('Nothing to buy')).toBeVisible();
  await context.setOffline(true);
  await fillField(page, 'Add an item', 'Apples');
  await page.keyboard.press('Enter');
  await openMoreRow(page, 'Sign out');
  await captureScreen(page, 'more-sign-out-unsent');
});

test('delete account', async ({ page, owner, openApp }) => {
  await openMoreRow(await openApp(owner), 'Delete account');
  await captureScreen(page, 'delete-account-sole-owner');
  await addMember(owner);
  await expect(page.getByText('Make Sam the owner')).toBeVisible();
  await captureScreen(page, 'delete-account-owner');
  await clickButton(page, 'Delete account and household');
  await captureScreen(page, 'delete-account-confirm');
});

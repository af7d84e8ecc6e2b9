import {
  clickButton,
  confirmDialog,
  createRows,
  createUser,
  expect,
  fillField,
  openMoreRow,
  test,
} from './support';

const readStorageText = (page) => page.evaluate(() => JSON.stringify(localStorage));
const getSetupChoice = (page) => page.getByRole('button', { name: 'Create a household' });

async function joinHousehold(page, code) {
  await clickButton(page, /Join a household/);
  await fillField(page, 'Invite code', code);
  await clickButton(page, 'Join household');
}

test('acceptance 12: invite expiry', async ({ page, owner, openApp }) => {
  await owner.api.post('/dev/age-invite', { hours: 49 });
  await joinHousehold(await openApp(await createUser('Sam')), owner.household.inviteCode);
  await expect(page.getByText('Code expired')).toBeVisible();
});

test('a new member appears on the Household screen', async ({ page, owner, openApp, openSecondDevice }) => {
  await openMoreRow(await openApp(owner), 'Household');
  const code = owner.household.inviteCode.toLowerCase();
  await joinHousehold(
    await openSecondDevice(await createUser('Sam')),
    ` ${code.slice(0, 3)} ${code.slice(3)} `,
  );
  await expect(page.getByRole('button', { name: 'Manage Sam' })).toBeVisible();
});

test('the owner replaces an expired code', async ({ page, owner, openApp }) => {
  await owner.api.post('/dev/age-invite', { hours: 49 });
  await openMoreRow(await openApp(owner), 'Household');
  await clickButton(page, 'Get a new code');
  await expect(page.getByText('48 hours left')).toBeVisible();
});

test("a removed member's device drops the data and returns to Household Setup", async ({
  page,
  owner,
  member,
  openApp,
  openSecondDevice,
}) => {
  await createRows(owner, '/pantry', [{ name: 'Quince paste', quantity: 1, unit: 'pack' }]);
  const memberDevice = await openSecondDevice(member);
  await expect.poll(() => readStorageText(memberDevice)).toContain('Quince paste');

  await openMoreRow(await openApp(owner), 'Household');
  await clickButton(page, 'Manage Sam');
  await clickButton(page, 'Remove from household');
  await confirmDialog(page, 'Remove');

  await expect(memberDevice.getByText("You're no longer in that household")).toBeVisible();
  await expect(getSetupChoice(memberDevice)).toBeVisible();
  expect(await readStorageText(memberDevice)).not.toContain('Quince paste');
});

test('a member leaves', async ({ page, member, openApp }) => {
  await openMoreRow(await openApp(member), 'Household');
  await clickButton(page, 'Leave household');
  await confirmDialog(page, 'Leave');
  await expect(page.getByText('You left Home')).toBeVisible();
  await expect(getSetupChoice(page)).toBeVisible();
});

test('the owner deletes the household', async ({ page, owner, member, openApp }) => {
  await openMoreRow(await openApp(owner), 'Household');
  await clickButton(page, 'Delete household');
  await fillField(page, 'Type “Home” to confirm', 'home');
  await confirmDialog(page, 'Delete for good');
  await expect(page.getByText('Home was deleted')).toBeVisible();
  expect((await member.api.get('/me')).householdId).toBeNull();
});

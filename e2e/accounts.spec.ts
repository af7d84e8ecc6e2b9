import {
  addMember,
  clickButton,
  confirmDialog,
  createRows,
  expect,
  fillField,
  openMoreRow,
  openTab,
  test,
} from './support';
import { createPhoneNumber, openSignInForm, readSentCode, signUpWithHousehold } from './support/accounts';

const getPantryTab = (page) => page.getByRole('tab', { name: 'Pantry' });

test('acceptance 1: empty start', async ({ page, openApp }) => {
  await signUpWithHousehold(await openApp());

  await expect(page.getByText('Your pantry is empty — add or scan items')).toBeVisible();
  await openTab(page, 'List');
  await expect(page.getByText('Nothing to buy')).toBeVisible();
});

test('a failed sign-up focuses the first invalid field', async ({ page, openApp }) => {
  await clickButton(await openApp(), 'Continue with email');
  await fillField(page, 'Your name', 'Mia');
  await clickButton(page, 'Create account');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeFocused();
});

test('sign-in ignores the case and spaces of the email', async ({ page, owner, openApp }) => {
  await openSignInForm(await openApp());
  await fillField(page, 'Email', ` ${owner.email.toUpperCase()} `);
  await fillField(page, 'Password', owner.password);
  await page.keyboard.press('Enter');
  await expect(getPantryTab(page)).toBeVisible();
});

test('phone sign-in creates an account', async ({ page, openApp }) => {
  const phone = createPhoneNumber();
  await openApp();
  await clickButton(page, 'Continue with phone');
  await fillField(page, 'Phone number', phone);
  await clickButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await fillField(page, 'Code', await readSentCode(`+1${phone}`));
  await fillField(page, 'Your name', 'Noor');
  await clickButton(page, 'Create account');
  await expect(page.getByText('Welcome, Noor')).toBeVisible();
});

test('a password reset signs in, and ends the session of another device', async ({
  page,
  owner,
  openApp,
  openSecondDevice,
}) => {
  const otherDevice = await openSecondDevice(owner);
  await expect(getPantryTab(otherDevice)).toBeVisible();

  await openSignInForm(await openApp());
  await fillField(page, 'Email', owner.email);
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send code');
  // The server sends the email after it responds.
  await expect(() => readSentCode(owner.email)).toPass();
  await fillField(page, 'Code', await readSentCode(owner.email));
  await fillField(page, 'New password', 'another long password');
  await clickButton(page, 'Save and sign in');

  await expect(getPantryTab(page)).toBeVisible();
  await expect(otherDevice.getByText('Your session has ended')).toBeVisible();
});

test('sign-out ends the session on the server', async ({ page, owner, openApp }) => {
  await openMoreRow(await openApp(owner), 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(page.getByText('One pantry, one list and one plan')).toBeVisible();
  await expect(() => expect(owner.api.get('/me')).rejects.toThrow('401')).toPass();
});

test('signing out offline ends the session on reconnect', async ({ page, context, owner, openApp }) => {
  await openMoreRow(await openApp(owner), 'Sign out');
  await context.setOffline(true);
  await confirmDialog(page, 'Sign out');
  await expect(page.getByText('One pantry, one list and one plan')).toBeVisible();

  await context.setOffline(false);
  await expect(() => expect(owner.api.get('/me')).rejects.toThrow('401')).toPass({ timeout: 15_000 });
});

test('units chosen offline reach the server on reconnect', async ({ page, context, owner, openApp }) => {
  await openMoreRow(await openApp(owner), 'Units');
  await context.setOffline(true);
  await page.getByRole('radio', { name: /Metric/ }).click();
  await expect(page.getByRole('button', { name: 'Units Metric' })).toBeVisible();

  await context.setOffline(false);
  await expect.poll(async () => (await owner.api.get('/me')).unitSystem).toBe('metric');
});

test('an owner transfers the household and deletes the account', async ({ page, owner, openApp }) => {
  const member = await addMember(owner);
  await createRows(owner, '/list', [{ name: 'Apples' }]);
  await openMoreRow(await openApp(owner), 'Delete account');
  await clickButton(page, 'Make Sam the owner');
  await confirmDialog(page, 'Transfer ownership');
  await clickButton(page, 'Delete account');
  await confirmDialog(page, 'Delete for good');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText('One pantry, one list and one plan')).toBeVisible();
  expect((await member.api.get('/list')).items).toMatchObject([{ name: 'Apples', addedBy: null }]);
});

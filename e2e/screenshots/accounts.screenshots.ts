import {
  captureScreen,
  clickButton,
  createEmail,
  createUser,
  expect,
  failRequests,
  fillField,
  test,
} from '../support';
import { createPhoneNumber, openSignInForm, readSentCode } from '../support/accounts';

test('welcome and sign-up', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByRole('button', { name: 'Continue with phone' })).toBeVisible();
  await captureScreen(page, 'welcome');
  await clickButton(page, 'Continue with email');
  await captureScreen(page, 'sign-up');
  await fillField(page, 'Email', 'mia@example');
  await clickButton(page, 'Create account');
  await captureScreen(page, 'sign-up-errors');
});

test('expired session', async ({ page, owner, openApp }) => {
  await owner.api.post('/auth/logout');
  await openApp(owner);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await captureScreen(page, 'welcome-expired');
});

test('sign-in and password reset', async ({ page, openApp }) => {
  await openSignInForm(await openApp());
  await failRequests(page, '**/auth/login');
  await fillField(page, 'Email', createEmail().slice(24));
  await fillField(page, 'Password', 'a long password');
  await clickButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-unreachable');
  await clickButton(page, 'Forgot your password?');
  await captureScreen(page, 'password-forgotten');
  await clickButton(page, 'Send code');
  await fillField(page, 'Code', '482913');
  await captureScreen(page, 'password-reset');
});

test('phone sign-in', async ({ page, openApp }) => {
  const phone = createPhoneNumber();
  await openApp();
  await clickButton(page, 'Continue with phone');
  await fillField(page, 'Phone number', phone);
  await captureScreen(page, 'phone-number');
  await clickButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await fillField(page, 'Code', '482');
  await captureScreen(page, 'phone-code');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'phone-code-error');
  await fillField(page, 'Code', await readSentCode(`+1${phone}`));
  await expect(page.getByText("What's your name?")).toBeVisible();
  await captureScreen(page, 'phone-name');
});

test('household setup', async ({ page, owner, openApp }) => {
  await owner.api.post('/dev/age-invite', { hours: 49 });
  await openApp(await createUser('Sam'));
  await expect(page.getByText('Welcome, Sam')).toBeVisible();
  await captureScreen(page, 'setup');
  await clickButton(page, /Create a household/);
  await captureScreen(page, 'setup-create');
  await clickButton(page, 'Back');
  await clickButton(page, /Join a household/);
  await captureScreen(page, 'setup-join');
  await fillField(page, 'Invite code', owner.household.inviteCode);
  await clickButton(page, 'Join household');
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'setup-join-expired');
});

test('household setup with a long name', async ({ page, openApp }) => {
  await openApp(await createUser('Maximiliana Featherstonehaugh-Okonkwo'));
  await expect(page.getByText('Create a household')).toBeVisible();
  await captureScreen(page, 'setup-long');
  await clickButton(page, 'Delete account');
  await captureScreen(page, 'setup-delete');
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestAdapters } from '../../test/createTestAdapters';
import { createErrorResponse } from '../../test/fakeApi';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen, TEST_USER } from '../../test/renderScreen';
import { EmailSignInScreen } from './EmailSignInScreen';
import { PhoneCodeScreen } from './PhoneCodeScreen';
import { PhoneSignInScreen } from './PhoneSignInScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { WelcomeScreen } from './WelcomeScreen';

const SESSION = { token: 'new-token', user: TEST_USER };
const PHONE = '+12025550123';

const renderSignedOut = (Screen, api = {}, options = {}) =>
  renderScreen(Screen, { user: null, api, ...options });

describe('Welcome', () => {
  const phoneEnabledApi = { 'GET /auth/methods': () => ({ phone: true, passwordReset: true }) };

  test('offers only email when the server has never responded', async () => {
    const { requests } = renderSignedOut(WelcomeScreen);
    await waitFor(() => expect(requests).toHaveLength(1));
    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
    expect(screen.queryByText('Continue with phone')).toBeNull();
  });

  test('offers phone from the stored response while the server is unreachable', async () => {
    const adapters = createTestAdapters();
    const { unmount } = renderSignedOut(WelcomeScreen, phoneEnabledApi, { adapters });
    await screen.findByText('Continue with phone');
    unmount();

    renderSignedOut(WelcomeScreen, {}, { adapters });
    expect(screen.getByText('Continue with phone')).toBeOnTheScreen();
  });

  test('explains an expired session', async () => {
    const { sessionStore } = renderScreen(WelcomeScreen, { api: phoneEnabledApi });
    await screen.findByText('Continue with phone');
    await act(() => sessionStore.getState().expire());
    expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  });

  test('does not report a sign-out as an expired session', async () => {
    const { sessionStore } = renderScreen(WelcomeScreen, { api: phoneEnabledApi });
    await screen.findByText('Continue with phone');
    await act(() => sessionStore.getState().signOut());
    expect(screen.queryByText('Your session has ended')).toBeNull();
  });
});

describe('email', () => {
  async function submitSignUp({ email = 'mia@example.com', password = 'a long password' } = {}) {
    await fillField('Your name', 'Mia');
    await fillField('Email', email);
    await fillField('Password', password);
    await pressButton('Create account');
  }

  test('stores the token of a new account in the keychain', async () => {
    const { adapters } = renderSignedOut(EmailSignInScreen, { 'POST /auth/signup': () => SESSION });
    await submitSignUp();
    await waitFor(async () => expect(await adapters.keychain.getToken()).toBe('new-token'));
  });

  test('shows each invalid field without a request', async () => {
    const { requests } = renderSignedOut(EmailSignInScreen);
    await submitSignUp({ email: 'mia@example', password: 'short' });
    expect(screen.getByText('Enter an email like you@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
    expect(requests.map(({ route }) => route)).not.toContain('POST /auth/signup');
  });

  test('shows a taken address on the email field', async () => {
    renderSignedOut(EmailSignInScreen, {
      'POST /auth/signup': () => createErrorResponse(409, 'email_taken'),
    });
    await submitSignUp();
    expect(await screen.findByHintText(/already has an account/)).toHaveAccessibleName('Email');
  });

  test('keeps the values when the server is unreachable', async () => {
    renderSignedOut(EmailSignInScreen);
    await submitSignUp();
    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
  });

  test('signs in with the values typed for sign-up', async () => {
    const { requests } = renderSignedOut(EmailSignInScreen, { 'POST /auth/login': () => SESSION });
    await fillField('Email', 'mia@example.com');
    await fillField('Password', 'secret');
    await pressControl('radio', 'I have an account');
    await pressButton('Sign in');
    await waitFor(() =>
      expect(requests).toContainEqual({
        route: 'POST /auth/login',
        body: { email: 'mia@example.com', password: 'secret' },
      }),
    );
  });

  test('shows a wrong reset code', async () => {
    renderSignedOut(
      ResetPasswordScreen,
      { 'POST /auth/password-reset/confirm': () => createErrorResponse(400, 'invalid_code') },
      { params: { email: 'mia@example.com', resendAfterSeconds: 0 } },
    );
    await fillField('Code', '123456');
    await fillField('New password', 'a long password');
    await pressButton('Save and sign in');
    expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
  });
});

describe('phone', () => {
  const respondWithCodeSent = () => ({
    phone: PHONE,
    formattedPhone: '+1 202 555 0123',
    resendAfterSeconds: 30,
  });
  const renderCodeScreen = (api) =>
    renderSignedOut(PhoneCodeScreen, api, { params: { ...respondWithCodeSent(), resendAfterSeconds: 0 } });

  test('shows the formatted number', async () => {
    renderCodeScreen({});
    expect(await screen.findByText(/We texted it to \+1\s202\s555\s0123\./)).toBeOnTheScreen();
  });

  test("sends the device's region with the number", async () => {
    const { requests } = renderSignedOut(PhoneSignInScreen, {
      'POST /auth/phone/request': respondWithCodeSent,
    });
    await fillField('Phone number', '202 555 0123');
    await pressButton('Send code');
    await waitFor(() => expect(requests[0].body).toEqual({ phone: '202 555 0123', region: 'US' }));
  });

  test('submits a pasted code without a press', async () => {
    const { requests } = renderCodeScreen({ 'POST /auth/phone/verify': () => SESSION });
    await fillField('Code', '123 456');
    await waitFor(() => expect(requests[0].body).toEqual({ phone: PHONE, code: '123456' }));
  });

  test('asks a new user for a name', async () => {
    const { navigations } = renderCodeScreen({
      'POST /auth/phone/verify': () => createErrorResponse(400, 'display_name_required'),
    });
    await fillField('Code', '123456');
    await waitFor(() => expect(navigations).toMatchObject([{ name: 'PhoneName' }]));
  });

  test('clears the previous code after a resend', async () => {
    renderCodeScreen({ 'POST /auth/phone/request': respondWithCodeSent });
    await fillField('Code', '123');
    await pressButton('Send a new code');
    await waitFor(() => expect(screen.getByLabelText('Code')).toHaveDisplayValue(''));
  });

  test('restarts the countdown after a resend', async () => {
    renderCodeScreen({ 'POST /auth/phone/request': respondWithCodeSent });
    await pressButton('Send a new code');
    expect(await screen.findByText(/You can ask for a new code in \d+ s/)).toBeOnTheScreen();
  });
});

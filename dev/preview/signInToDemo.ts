import { fakeKeychain, fakeStorage } from '../fakes/fakeStorage';

/** Replaces the fake device's session and stored data with a new session for the login. */
export async function signInToDemo(apiUrl: string, { email, password }: { email: string; password: string }) {
  const response = await fetch(`${apiUrl}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });
  if (!response.ok) throw new Error(`POST /auth/login returned ${response.status}`);

  const { token } = (await response.json()) as { token: string };
  fakeStorage.listKeys().forEach((key) => fakeStorage.removeItem(key));
  await fakeKeychain.setToken(token);
}

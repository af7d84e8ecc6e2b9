// Posts a voice platform's payload to the development API as the demo household's owner.
import { parseArgs } from 'node:util';
import { DEMO_OWNER } from '../server/dev/demoLogins';

const USAGE =
  'Usage: npm run voice -- add|remove <items> [--platform alexa|google|siri] [--token <voice token>]';
const API_URL = process.env.API_URL || `http://127.0.0.1:${process.env.PORT || 3000}`;

async function postJson<ResponseBody>(path: string, body: object, token?: string): Promise<ResponseBody> {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Error(`The API at ${API_URL} is unreachable. Start it with \`npm run dev\`, or set API_URL.`);
  });
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Returns a new voice token, which replaces the demo user's link to `platform`. */
async function linkDemoUser(platform: string): Promise<string> {
  const session = await postJson<{ token: string }>('/auth/login', {
    email: DEMO_OWNER.email,
    password: DEMO_OWNER.password,
  });
  const link = await postJson<{ token: string }>('/voice-links', { platform }, session.token);
  return link.token;
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { platform: { type: 'string', default: 'siri' }, token: { type: 'string' } },
  });
  const [intent, ...words] = positionals;
  if ((intent !== 'add' && intent !== 'remove') || words.length === 0) throw new Error(USAGE);

  const token = values.token ?? (await linkDemoUser(values.platform));
  const payload = { intent, item: words.join(' ') };
  const { text } = await postJson<{ text: string }>(`/voice/${values.platform}`, payload, token);
  console.log(text);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}

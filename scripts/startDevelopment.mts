// Starts the API, Metro and the browser preview. When one of them exits, the others are stopped.
import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';

const POLL_INTERVAL_MS = 300;
const { PORT = '3000', PREVIEW_PORT = '5173', RCT_METRO_PORT = '8081' } = process.env;

const apiUrl = `http://127.0.0.1:${PORT}`;
const metroUrl = `http://localhost:${RCT_METRO_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

async function waitUntilServing(url: string) {
  const isServing = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isServing())) await sleep(POLL_INTERVAL_MS);
}

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix server', env: { PORT } },
    { name: 'metro', command: `npm run --silent start -- --no-interactive --port ${RCT_METRO_PORT}` },
    { name: 'preview', command: 'npm run --silent preview', env: { PREVIEW_PORT, API_URL: apiUrl } },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await Promise.all([`${apiUrl}/health`, `${metroUrl}/status`, previewUrl].map(waitUntilServing));
console.log(`
Sorrel is running. Press Ctrl+C to stop it.

  Browser preview  ${previewUrl}
  API              ${apiUrl}
  Metro            ${metroUrl}
`);

import escapeHtml from 'escape-html';
import type { OAuthPlatform } from '../voice/platforms';

// form-action is omitted: browsers apply it to every later redirect, including the platform's own.
export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; base-uri 'none'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const PLATFORM_TEXTS: Record<OAuthPlatform, { name: string; access: string }> = {
  alexa: { name: 'Alexa', access: 'read and change your shopping list, and read your meal plan and recipes' },
  google: { name: 'Google Gemini', access: 'read and change your shopping list' },
};

const CODE_ERROR_TEXTS = {
  invalid_code: 'That code is wrong, used or expired. Check it, or get a new one in Sorrel.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
};

interface LinkForm {
  platform: OAuthPlatform;
  cancelUrl: string;
  typedCode?: string;
  error?: keyof typeof CODE_ERROR_TEXTS;
}

function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>${escapeHtml(title)} · Sorrel</title>
  <link rel="icon" href="/oauth/assets/sorrel-leaf.svg">
  <link rel="stylesheet" href="/oauth/assets/page.css">
</head>
<body>
  <main>
    <p class="brand">Sorrel</p>
    <h1>${escapeHtml(title)}</h1>
    ${contentHtml}
  </main>
</body>
</html>`;
}

/** The form has no action, so it posts to the page's own URL, whose query is the authorization request. */
export function renderLinkForm({ platform, cancelUrl, typedCode = '', error }: LinkForm): string {
  const { name, access } = PLATFORM_TEXTS[platform];
  const errorAttributes = error ? 'aria-invalid="true" aria-describedby="error" autofocus' : '';
  const errorHtml = error ? `<p id="error" class="error" role="alert">${CODE_ERROR_TEXTS[error]}</p>` : '';
  return renderPage(
    `Link ${name}`,
    `<p>${name} will be able to ${access}.</p>
    <ol class="card">
      <li><span>In Sorrel, open <b>More</b>, then <b>Voice &amp; devices</b>.</span></li>
      <li><span>Tap <b>${name}</b> and copy the code.</span></li>
    </ol>
    <form method="post">
      <label for="code">Link code</label>
      <input id="code" name="code" value="${escapeHtml(typedCode)}" required maxlength="32" autocomplete="one-time-code"
        autocapitalize="characters" autocorrect="off" spellcheck="false" enterkeyhint="go" ${errorAttributes}>
      ${errorHtml}
      <button>Link ${name}</button>
    </form>
    <a href="${escapeHtml(cancelUrl)}">Cancel</a>
    <p class="note">Only enter a code from your own Sorrel app. You can unlink there at any time.</p>`,
  );
}

/** `detail` is the technical cause, for the operator. */
export function renderErrorPage(detail: string): string {
  return renderPage(
    "Linking didn't work",
    `<p>Nothing was linked. Go back to your assistant's app and start again.</p>
    <div class="card">
      <p class="note">If it keeps happening, pass this on to whoever runs your Sorrel server:</p>
      <code>${escapeHtml(detail)}</code>
    </div>`,
  );
}

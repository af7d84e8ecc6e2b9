const NOTICE_DURATION_MS = 5000;

const NOTICE_STYLE = `
  position: fixed; top: 8px; left: 50%; transform: translateX(-50%); z-index: 10000;
  box-sizing: border-box; width: min(360px, 100vw - 16px); padding: 12px 16px; border-radius: 18px;
  background: #2b2b2e; color: #fff; font: 13px/1.4 system-ui, sans-serif; box-shadow: 0 8px 24px #0005;
  pointer-events: none;`;
const BODY_STYLE = 'max-height: 5.6em; overflow: hidden; white-space: pre-line; overflow-wrap: anywhere;';
const ACTION_STYLE = `
  margin-top: 8px; padding: 6px 14px; border: 0; border-radius: 999px; background: #fff; color: #2b2b2e;
  font: inherit; font-weight: 600; cursor: pointer; pointer-events: auto;`;

interface SystemNotice {
  title: string;
  body: string;
  action?: { label: string; onPress(): void };
}

function createElement(tagName: string, style: string, text = '') {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.textContent = text;
  return element;
}

/** Shows a stand-in for system UI, such as the share sheet or a notification. */
export function showSystemNotice({ title, body, action }: SystemNotice) {
  const host = document.createElement('div');
  const notice = createElement('div', NOTICE_STYLE);
  notice.append(createElement('strong', '', title), createElement('div', BODY_STYLE, body));

  if (action) {
    const button = createElement('button', ACTION_STYLE, action.label);
    button.addEventListener('click', () => {
      host.remove();
      action.onPress();
    });
    notice.append(button);
  }

  // A closed shadow root keeps the notice's text out of the locators that tests run on the app.
  host.attachShadow({ mode: 'closed' }).append(notice);
  document.body.append(host);
  setTimeout(() => host.remove(), NOTICE_DURATION_MS);
}

import './phoneFrame.css';
import { useRef, useState } from 'react';
import { DEMO_LOGINS } from '../../server/dev/demoLogins';
import { isOfflineSwitchOn, setOfflineSwitch } from './offlineSwitch';
import { signInToDemo } from './signInToDemo';

/** Runs the app in an iframe, so that its window, modals and media queries all have the size of a phone. */
export function PhoneFrame({ apiUrl }: { apiUrl: string }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const largeTextSwitchRef = useRef<HTMLInputElement>(null);

  function applyFontScale() {
    frameRef.current?.contentWindow?.setFontScale(largeTextSwitchRef.current?.checked ? 2 : 1);
  }

  async function signIn(login: (typeof DEMO_LOGINS)[number]) {
    setErrorMessage(null);
    try {
      await signInToDemo(apiUrl, login);
      frameRef.current?.contentWindow?.location.replace('/');
    } catch (error) {
      setErrorMessage(`Couldn't sign in at ${apiUrl}. ${String(error)}`);
    }
  }

  return (
    <div className="preview">
      <div className="preview-phone">
        <iframe
          ref={frameRef}
          title="Sorrel"
          src={location.href}
          allow="clipboard-read; clipboard-write"
          onLoad={applyFontScale}
        />
      </div>
      <section className="preview-panel" aria-label="Preview controls">
        <h1>Sorrel</h1>
        <p>The phone app in a browser, with a simulated camera, keychain and notifications.</p>
        <h2>Demo household</h2>
        {DEMO_LOGINS.map((login) => (
          <button key={login.email} type="button" className="preview-control" onClick={() => signIn(login)}>
            <strong>Sign in as {login.displayName}</strong>
            <span>
              {login.email} · {login.password}
            </span>
          </button>
        ))}
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <h2>Device</h2>
        <label className="preview-control">
          <input
            type="checkbox"
            role="switch"
            defaultChecked={isOfflineSwitchOn()}
            onChange={(event) => setOfflineSwitch(event.target.checked, frameRef.current?.contentWindow)}
          />
          <strong>Offline</strong>
          <span>Changes wait until you reconnect</span>
        </label>
        <label className="preview-control">
          <input ref={largeTextSwitchRef} type="checkbox" role="switch" onChange={applyFontScale} />
          <strong>Large text</strong>
          <span>The system text size at 200%</span>
        </label>
      </section>
    </div>
  );
}

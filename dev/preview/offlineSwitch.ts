// The side panel and the framed app share sessionStorage, so the switch survives a reload.
const OFFLINE_KEY = 'preview:offline';

export function isOfflineSwitchOn(): boolean {
  return sessionStorage.getItem(OFFLINE_KEY) === 'true';
}

export function setOfflineSwitch(isOffline: boolean, appWindow: Window | null | undefined): void {
  sessionStorage.setItem(OFFLINE_KEY, String(isOffline));
  appWindow?.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}

/** Makes `navigator.onLine` and `fetch` in this window follow the switch. */
export function installOfflineSwitch(): void {
  const browserFetch = window.fetch.bind(window);

  function assertOnline() {
    if (isOfflineSwitchOn()) throw new TypeError('Network request failed: the offline switch is on');
  }

  Object.defineProperty(navigator, 'onLine', { get: () => !isOfflineSwitchOn() });
  window.fetch = async (...fetchArguments) => {
    assertOnline();
    const response = await browserFetch(...fetchArguments);
    assertOnline();
    return response;
  };
}

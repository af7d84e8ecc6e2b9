import { AbortController as NativeAbortController } from 'abort-controller/dist/abort-controller';
import NativeFormData from 'react-native/Libraries/Network/FormData';

/** Records one request, which the test then answers. */
class FakeXmlHttpRequest {
  static onSend: (request: FakeXmlHttpRequest) => void;
  headers = {};

  open(method: string, url: string) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(body: unknown) {
    this.body = body;
    FakeXmlHttpRequest.onSend(this);
  }

  abort() {
    this.onabort();
  }

  respond(status: number, body?: unknown, headers: Record<string, string> = {}) {
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    this.getAllResponseHeaders = () => headerLines.join('');
    Object.assign(this, { status, response: body === undefined ? '' : JSON.stringify(body) });
    this.onload();
  }
}

/**
 * Replaces Node's networking globals with those that React Native installs, on a fake XMLHttpRequest.
 * `onSend` receives each request; the returned array records them.
 */
export function installNativeFetch(onSend: (request: FakeXmlHttpRequest) => void): FakeXmlHttpRequest[] {
  const requests: FakeXmlHttpRequest[] = [];
  FakeXmlHttpRequest.onSend = (request) => {
    requests.push(request);
    onSend(request);
  };
  Object.assign(globalThis, {
    AbortController: NativeAbortController,
    FormData: NativeFormData,
    XMLHttpRequest: FakeXmlHttpRequest,
    // The polyfill installs itself only where `fetch` is absent.
    fetch: undefined,
  });
  jest.isolateModules(() => jest.requireActual('react-native/Libraries/Network/fetch'));
  return requests;
}

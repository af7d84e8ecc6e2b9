type Handler = (request: { body: unknown; url: URL }) => unknown;

/** Handlers by "METHOD /path". A handler returns a JSON body or a `Response`, or throws to fail the network. */
export type ApiHandlers = Record<string, Handler>;

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ code, message: code }, { status });
}

export function createNoContentResponse(): Response {
  return new Response(null, { status: 204 });
}

export function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}

/** Replaces `fetch` and returns the requests that it receives. A request without a handler fails. */
export function installFakeApi(handlers: ApiHandlers) {
  const requests: { route: string; body: unknown }[] = [];

  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request: Request) => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const body = isJson ? await request.json() : undefined;
    requests.push({ route, body });

    if (!handlers[route]) throw new TypeError(`No handler for ${route}`);
    const result = await handlers[route]({ body, url });
    return result instanceof Response ? result : Response.json(result);
  });
  return requests;
}

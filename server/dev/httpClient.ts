import { Agent, request } from 'node:http';

export interface HttpRequest {
  method: string;
  url: string;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  payload?: string | Buffer | object;
}

export interface HttpResponse {
  statusCode: number;
  body: string;
  json<Body>(): Body;
}

// `fetch` costs several times more CPU, which a load generator would take from the server that it measures.
const agent = new Agent({ keepAlive: true, maxFreeSockets: Infinity });

/** Sends a request to `port` of 127.0.0.1. The options and the response are those of Fastify's `inject`. */
export function sendHttpRequest(
  port: number,
  { method, url, headers, payload }: HttpRequest,
): Promise<HttpResponse> {
  const isJson = typeof payload === 'object' && !Buffer.isBuffer(payload);
  const allHeaders = isJson ? { ...headers, 'content-type': 'application/json' } : headers;

  return new Promise((resolve, reject) => {
    const options = { host: '127.0.0.1', port, method, path: url, headers: allHeaders, agent };
    const outgoing = request(options, (incoming) => {
      const chunks: Buffer[] = [];
      incoming.on('data', (chunk: Buffer) => chunks.push(chunk));
      incoming.on('error', reject);
      incoming.on('end', () => {
        const body = Buffer.concat(chunks).toString();
        resolve({ statusCode: incoming.statusCode ?? 0, body, json: () => JSON.parse(body) });
      });
    });
    outgoing.on('error', reject);
    outgoing.end(isJson ? JSON.stringify(payload) : payload);
  });
}

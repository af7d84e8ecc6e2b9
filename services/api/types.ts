import type { paths } from './schema.generated';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : never;

/** The JSON body of a route's successful response. */
export type ResponseBody<Path extends keyof paths, Method extends HttpMethod> = paths[Path][Method] extends {
  responses: infer Responses;
}
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202)]>
  : never;

export type RequestBody<Path extends keyof paths, Method extends HttpMethod> = paths[Path][Method] extends {
  requestBody?: infer Body;
}
  ? JsonOf<Body>
  : never;

export type User = ResponseBody<'/me', 'get'>;
export type Changes = ResponseBody<'/changes', 'get'>;
export type Household = NonNullable<Changes['household']>;
export type Member = Household['members'][number];
export type ReceiptLine = ResponseBody<'/receipts/parse', 'post'>['lines'][number];

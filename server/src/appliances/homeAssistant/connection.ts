import { on } from 'node:events';
import { Type, type Static, type TSchema } from 'typebox';
import Value from 'typebox/value';
import { WebSocket } from 'ws';
import { GatewayError, type ApplianceAccount } from '../gateway';

const MAX_MESSAGE_BYTES = 32 * 1024 * 1024;

const MessageSchema = Type.Object({
  type: Type.String(),
  id: Type.Optional(Type.Integer()),
  success: Type.Optional(Type.Boolean()),
  result: Type.Optional(Type.Unknown()),
  error: Type.Optional(Type.Object({ message: Type.String() })),
});

/** One connection to Home Assistant's WebSocket API. Requests run one at a time and share one timeout. */
export class HomeAssistantConnection {
  private readonly socket: WebSocket;
  private readonly messages: AsyncIterator<unknown[]>;
  private lastRequestId = 0;

  constructor(origin: string, timeoutMs: number) {
    this.socket = new WebSocket(new URL('/api/websocket', origin), {
      followRedirects: false,
      maxPayload: MAX_MESSAGE_BYTES,
    });
    this.messages = on(this.socket, 'message', { signal: AbortSignal.timeout(timeoutMs), close: ['close'] });
    // `messages` rejects on a socket error. One emitted after it has ended would be an uncaught exception.
    this.socket.on('error', () => {});
  }

  async authenticate({ token }: ApplianceAccount): Promise<void> {
    await this.expectMessage('auth_required');
    this.socket.send(JSON.stringify({ type: 'auth', access_token: token }));
    await this.expectMessage('auth_ok');
  }

  async request<Schema extends TSchema>(command: object, resultSchema: Schema): Promise<Static<Schema>> {
    const id = ++this.lastRequestId;
    this.socket.send(JSON.stringify({ id, ...command }));
    const response = await this.expectMessage('result');
    if (response.id === id && response.error)
      throw new GatewayError('command_refused', response.error.message);
    if (response.id === id && response.success && Value.Check(resultSchema, response.result)) {
      return response.result as Static<Schema>;
    }
    throw new GatewayError('hub_unreachable', `The result of request ${id} does not match its schema.`);
  }

  close(): void {
    void this.messages.return?.();
    this.socket.terminate();
  }

  private async expectMessage(expectedType: string): Promise<Static<typeof MessageSchema>> {
    const message = await this.readMessage();
    if (Value.Check(MessageSchema, message)) {
      if (message.type === expectedType) return message;
      if (message.type === 'auth_invalid') throw new GatewayError('token_rejected', 'Received auth_invalid.');
    }
    throw new GatewayError('hub_unreachable', `Expected a message of type ${expectedType}.`);
  }

  private async readMessage(): Promise<unknown> {
    try {
      const { done, value } = await this.messages.next();
      if (!done) return JSON.parse(String(value[0]));
    } catch {
      // The cause is left out: it can quote the response or name an internal IP address.
      throw new GatewayError('hub_unreachable', 'The connection failed, timed out or returned invalid JSON.');
    }
    throw new GatewayError('hub_unreachable', 'The connection was closed.');
  }
}

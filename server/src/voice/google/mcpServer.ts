import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MAX_SPOKEN_TEXT_LENGTH, type VoiceCommand } from '../commands';

type CommandRunner = (command: VoiceCommand) => Promise<string>;

/** Answers one MCP request with a stateless server whose tools call `runCommand`. */
export async function serveMcpRequest(
  request: FastifyRequest,
  reply: FastifyReply,
  runCommand: CommandRunner,
): Promise<void> {
  // Imported on first use, so a server without Google never loads them.
  const { McpServer } = await import('@modelcontextprotocol/sdk/server/mcp.js');
  const { StreamableHTTPServerTransport } =
    await import('@modelcontextprotocol/sdk/server/streamableHttp.js');
  const { z } = await import('zod');

  async function callTool(command: VoiceCommand): Promise<CallToolResult> {
    try {
      return { content: [{ type: 'text', text: await runCommand(command) }] };
    } catch (error) {
      // The SDK would send the message of a thrown error to the client.
      request.log.error({ err: error }, 'MCP tool call failed');
      return { isError: true, content: [{ type: 'text', text: 'Something went wrong, try again.' }] };
    }
  }

  const inputSchema = {
    item: z
      .string()
      .max(MAX_SPOKEN_TEXT_LENGTH)
      .describe('One or more items with optional amounts, such as "2 liters of milk and eggs".'),
  };
  const server = new McpServer({ name: 'sorrel', title: 'Sorrel', version: '1.0.0' });
  server.registerTool(
    'add_item',
    {
      title: 'Add to the shopping list',
      description:
        "Adds items to the household's Sorrel shopping list. Adding an item again increases its amount.",
      inputSchema,
      annotations: { readOnlyHint: false, destructiveHint: false, openWorldHint: false },
    },
    ({ item }) => callTool({ intent: 'add', item }),
  );
  server.registerTool(
    'remove_item',
    {
      title: 'Remove from the shopping list',
      description: "Removes items, or the given amount of them, from the household's Sorrel shopping list.",
      inputSchema,
      annotations: { readOnlyHint: false, destructiveHint: true, openWorldHint: false },
    },
    ({ item }) => callTool({ intent: 'remove', item }),
  );
  server.registerTool(
    'read_list',
    {
      title: 'Read the shopping list',
      description: "Names the items that are still to buy on the household's Sorrel shopping list.",
      annotations: { readOnlyHint: true, openWorldHint: false },
    },
    () => callTool({ intent: 'readList' }),
  );

  const transport = new StreamableHTTPServerTransport({
    sessionIdGenerator: undefined,
    enableJsonResponse: true,
  });
  await server.connect(transport);
  reply.hijack();
  reply.raw.on('close', () => void server.close());
  await transport.handleRequest(request.raw, reply.raw, request.body);
}

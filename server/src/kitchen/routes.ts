import type { FastifyReply, FastifyRequest } from 'fastify';
import { Type, type TObject, type TSchema } from 'typebox';
import type { Mutation } from '../../../domain';
import type { RoutePlugin } from '../context';
import { schedulePruning } from '../database/pruning';
import { createHouseholdRequiredError, requireMember, type Member } from '../households/access';
import { UuidSchema } from '../http/schemas';
import { ChangeListener } from './changeListener';
import { pollChangesJson } from './changes';
import { commitMutation } from './commitMutation';
import {
  ListMutationSchema,
  MutationResponseSchema,
  OwnRecipeMutationSchema,
  PantryMutationSchema,
  PlanMutationSchema,
  RecipePhotoMutationSchema,
  SavedRecipeMutationSchema,
  SettingsMutationSchema,
} from './operationSchemas';
import { pruneSyncRecords } from './pruning';
import { readCollectionJson } from './rowQueries';
import { ChangesSchema, ListItemSchema, PantryItemSchema, PlanEntrySchema } from './rowSchemas';

const MAX_WAIT_MS = 3000;

const READ_ROUTES: [url: string, collection: 'pantry' | 'list' | 'plan', rowSchema: TObject][] = [
  ['/pantry', 'pantry', PantryItemSchema],
  ['/list', 'list', ListItemSchema],
  ['/plan', 'plan', PlanEntrySchema],
];

const MUTATION_ROUTES: [url: string, collection: Mutation['collection'], body: TSchema][] = [
  ['/pantry', 'pantry', PantryMutationSchema],
  ['/list', 'list', ListMutationSchema],
  ['/plan', 'plan', PlanMutationSchema],
  ['/saved-recipes', 'savedRecipes', SavedRecipeMutationSchema],
  ['/own-recipes', 'ownRecipes', OwnRecipeMutationSchema],
  ['/recipe-photos', 'recipePhotos', RecipePhotoMutationSchema],
  ['/settings', 'settings', SettingsMutationSchema],
];

interface MutationBody {
  mutationId: string;
  householdId?: string;
  operations: Mutation['operations'];
}

const ChangesQuerySchema = Type.Object({
  since: Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER, default: 0 }),
  waitMs: Type.Integer({ minimum: 0, maximum: MAX_WAIT_MS, default: 0 }),
  householdId: Type.Optional(UuidSchema),
  lastMutationId: Type.Optional(
    Type.With(UuidSchema, {
      description:
        'The newest of the received `appliedMutationIds`, or the nil UUID. Detects a restored database.',
    }),
  ),
});

export const kitchenRoutes: RoutePlugin = async (app, { config, dataSource: { manager } }) => {
  const listener = new ChangeListener(config.DATABASE_URL);
  app.addHook('preClose', () => listener.close());
  schedulePruning(app, 'tombstones and mutation records', () => pruneSyncRecords(manager));

  for (const [url, collection, rowSchema] of READ_ROUTES) {
    const items = Type.Array(Type.Object({ ...rowSchema.properties, householdId: UuidSchema }));
    const schema = {
      summary: `Read the household's ${collection}`,
      response: { 200: Type.Object({ items }) },
    };
    app.get(url, { schema }, async (request, reply) => {
      const itemsJson = await readCollectionJson(manager, requireMember(request).householdId, collection);
      return sendJsonText(reply, `{"items":${itemsJson}}`);
    });
  }

  for (const [url, collection, body] of MUTATION_ROUTES) {
    const schema = {
      summary: `Apply a mutation to ${collection}`,
      body,
      response: { 200: MutationResponseSchema },
    };
    app.put(url, { schema }, (request) => {
      const { mutationId, householdId, operations } = request.body as MutationBody;
      const mutation = { collection, operations } as Mutation;
      return commitMutation(manager, requireMemberOf(request, householdId), mutationId, mutation);
    });
  }

  app.get(
    '/changes',
    {
      schema: {
        summary: 'Read the changes after a revision, waiting up to waitMs for one',
        querystring: ChangesQuerySchema,
        response: { 200: ChangesSchema },
      },
    },
    async (request, reply) => {
      const member = requireMemberOf(request, request.query.householdId);
      return sendJsonText(reply, await pollChangesJson(manager, listener, member, request.query));
    },
  );
};

/** Sends what PostgreSQL serialized. Parsing and serializing a snapshot again would block the event loop. */
function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}

/** Keeps a device's cursor and queue from reaching a household that the user joined on another device. */
function requireMemberOf(
  request: Pick<FastifyRequest, 'user'>,
  expectedHouseholdId: string | undefined,
): Member {
  const member = requireMember(request);
  if (expectedHouseholdId && expectedHouseholdId !== member.householdId) throw createHouseholdRequiredError();
  return member;
}

import { Type } from 'typebox';
import { LIMITS } from '../../../domain';
import type { RoutePlugin } from '../context';
import { ApiError } from '../http/errors';
import { BinaryResponse } from '../http/schemas';
import { hashContent } from './hashContent';
import { readRecipeImage } from './images';
import { createLibraryResponseLoader } from './libraryResponse';
import { RecipeSchema } from './schemas';

export const libraryRoutes: RoutePlugin = async (app, { dataSource }) => {
  const loadLibraryResponse = createLibraryResponseLoader(dataSource.manager);

  app.get(
    '/recipes',
    {
      schema: {
        summary: 'List the recipe library',
        headers: Type.Object({ 'if-none-match': Type.Optional(Type.String()) }),
        response: {
          // The handler sends the JSON already serialized.
          200: Type.Unsafe<Buffer>(Type.Object({ items: Type.Array(RecipeSchema) })),
          304: Type.Unsafe<void>(Type.Null({ description: 'The library has the ETag in If-None-Match' })),
        },
      },
    },
    async (request, reply) => {
      const { body, gzippedBody, hash } = await loadLibraryResponse(request.user.householdId);
      // The ETag is weak because both encodings share it.
      reply.headers({ etag: `W/"${hash}"`, 'cache-control': 'private, no-cache', vary: 'accept-encoding' });
      if (request.headers['if-none-match']?.includes(`"${hash}"`)) return reply.code(304).send();

      reply.type('application/json; charset=utf-8');
      if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(body);
      return reply.header('content-encoding', 'gzip').send(gzippedBody);
    },
  );

  app.get(
    '/recipe-images/:hash/:fileName',
    {
      config: { isPublic: true },
      schema: {
        summary: "Get a library recipe's image, at the imageUrl or thumbnailUrl of the recipe",
        params: Type.Object({
          hash: Type.String(),
          fileName: Type.String({ pattern: '^[a-z0-9-]+\\.webp$', maxLength: LIMITS.nameLength }),
        }),

        response: { 200: BinaryResponse<Buffer>('image/webp', 'The image') },
      },
    },
    async ({ params }, reply) => {
      const image = await readRecipeImage(params.fileName);
      if (!image || hashContent(image) !== params.hash) {
        throw new ApiError(404, 'not_found', 'No image has this fileName and hash.');
      }
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(image);
    },
  );
};

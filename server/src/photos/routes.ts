import { Type } from 'typebox';
import type { RoutePlugin } from '../context';
import { requireMember } from '../households/access';
import { ApiError } from '../http/errors';
import { IMAGE_UPLOAD_ROUTE, readImageUpload } from '../http/imageUpload';
import { createRateLimiter } from '../http/rateLimits';
import { BinaryResponse, RecipeIdSchema, StringEnum, UuidSchema } from '../http/schemas';
import { createId } from '../ids';
import { findPhotoBytes, savePhotos } from './photoStore';
import { PHOTO_SIZES, resizePhoto } from './resizePhoto';

const JpegSchema = BinaryResponse<Buffer>('image/jpeg', 'The photo');

export const photoRoutes: RoutePlugin = async (app, context) => {
  const { manager } = context.dataSource;
  const uploadLimiter = createRateLimiter(context, { name: 'photo', points: 200, durationSeconds: 3600 });

  app.put(
    '/recipes/:recipeId/photo',
    {
      ...IMAGE_UPLOAD_ROUTE,
      schema: {
        ...IMAGE_UPLOAD_ROUTE.schema,
        summary: "Set the household's photo of a library or own recipe",
        params: Type.Object({ recipeId: RecipeIdSchema }),
        response: { 200: Type.Object({ photoId: UuidSchema, revision: Type.Integer() }) },
      },
    },
    async (request) => {
      const member = requireMember(request);
      await uploadLimiter.consume(member.id);
      const images = await resizePhoto(await readImageUpload(request));
      const photo = { ...images, recipeId: request.params.recipeId, photoId: createId() };
      return { photoId: photo.photoId, revision: await savePhotos(manager, member, [photo]) };
    },
  );

  app.get(
    '/photos/:photoId/:size',
    {
      schema: {
        summary: "Read one of the household's photos",
        params: Type.Object({ photoId: UuidSchema, size: StringEnum(PHOTO_SIZES) }),
        response: { 200: JpegSchema },
      },
    },
    async (request, reply) => {
      const { householdId } = requireMember(request);
      const bytes = await findPhotoBytes(manager, { householdId, ...request.params });
      if (!bytes) throw new ApiError(404, 'not_found', 'The household has no photo with this photoId.');
      return reply
        .type('image/jpeg')
        .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' })
        .send(bytes);
    },
  );
};

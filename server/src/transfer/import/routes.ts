import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import type { RoutePlugin } from '../../context';
import { schedulePruning } from '../../database/pruning';
import { requireMember } from '../../households/access';
import { createTaskStarter } from '../../http/backgroundTasks';
import { ApiError } from '../../http/errors';
import { createRateLimiter } from '../../http/rateLimits';
import { createUploadLimit } from '../../http/uploadLimit';
import { createId } from '../../ids';
import { ImportReader } from './importReader';
import { createImport, findLatestImport, pruneImports } from './importRecords';
import { receiveUpload, UploadSchema } from './receiveUpload';
import { runImport } from './runImport';
import { LatestImportSchema, RecipeImportSchema } from './schemas';

/** Per API process. With the reader's heap limit, this bounds the memory that imports use. */
const MAX_OPEN_READERS = 3;
/** Per API process. This bounds the temporary files, which can be in memory too. */
const UPLOAD_LIMIT = { code: 'import_busy', maxCount: 6, maxCountPerUser: 2 };

export const importRoutes: RoutePlugin = async (app, context) => {
  const { manager } = context.dataSource;
  const importLimiter = createRateLimiter(context, { name: 'import', points: 100, durationSeconds: 3600 });
  const startTask = createTaskStarter(app);
  const openReaders = new Set<ImportReader>();
  const shutdownController = new AbortController();
  app.addHook('preClose', async () => shutdownController.abort());
  schedulePruning(app, 'recipe imports', () => pruneImports(manager));

  function closeReader(reader: ImportReader): void {
    reader.close();
    openReaders.delete(reader);
  }

  /** The reader has read or opened the upload once it reports a count, so the file is deleted at once. */
  async function openReader(request: FastifyRequest): Promise<{ reader: ImportReader; itemCount: number }> {
    const path = join(tmpdir(), `sorrel-import-${createId()}`);
    let reader: ImportReader | undefined;
    try {
      await receiveUpload(request, path);
      if (openReaders.size >= MAX_OPEN_READERS) {
        throw new ApiError(503, 'import_busy', `${MAX_OPEN_READERS} imports are already running.`, {
          'retry-after': '30',
        });
      }
      reader = new ImportReader(path);
      openReaders.add(reader);
      return { reader, itemCount: await reader.readItemCount() };
    } catch (error) {
      if (reader) closeReader(reader);
      throw error;
    } finally {
      await rm(path, { force: true });
    }
  }

  app.post(
    '/recipe-imports',
    {
      schema: {
        summary: 'Start to import a Paprika or schema.org file',
        consumes: ['multipart/form-data'],
        body: UploadSchema,
        response: { 200: RecipeImportSchema },
      },
      preHandler: createUploadLimit(UPLOAD_LIMIT),
      // The body is a stream: its schema only documents it, and `receiveUpload` validates it.
      validatorCompiler: () => () => true,
    },
    async (request) => {
      const author = requireMember(request);
      await importLimiter.consume(author.id);
      const { reader, itemCount } = await openReader(request);
      try {
        const recipeImport = await createImport(manager, author.householdId, itemCount);
        const run = { recipeImport, reader, author, signal: shutdownController.signal };
        startTask('Recipe import', () => runImport(manager, run).finally(() => closeReader(reader)));
        return recipeImport;
      } catch (error) {
        closeReader(reader);
        throw error;
      }
    },
  );

  app.get(
    '/recipe-imports/latest',
    {
      schema: {
        summary: "Read the progress or the results of the household's latest import",
        response: { 200: LatestImportSchema },
      },
    },
    async (request) => ({
      recipeImport: await findLatestImport(manager, requireMember(request).householdId),
    }),
  );
};

import cors from '@fastify/cors';
import { buildApp } from '../src/app';
import { loadConfig } from '../src/config';
import { connectDatabase } from '../src/database/dataSource';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { serveApp } from '../src/serve';
import { runProgram } from '../src/startup';
import { createDatabaseIfAbsent, DEVELOPMENT_DATABASE_URL } from './databases';
import { exposeInviteAging } from './exposeInviteAging';
import { exposeMessages } from './exposeMessages';
import { fakeAssistantRoutes } from './fakeAssistants';
import { createFakeGateways } from './fakeGateways';
import { FAKE_OVEN_SETTINGS } from './fakeOvens';
import { seedDemo } from './seedDemo';
import { createVoiceSettings } from './voiceSettings';

await runProgram(async () => {
  const config = loadConfig({
    LOG_LEVEL: 'warn',
    ...createVoiceSettings(`http://127.0.0.1:${process.env.PORT || 3000}`),
    ...FAKE_OVEN_SETTINGS,
    ...process.env,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  });
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const dataSource = await connectDatabase(config);
  await migrateDatabase(dataSource);

  const context = { config, dataSource, gateways: createFakeGateways() };
  await seedDemo(context);

  const app = await buildApp(context);
  // The browser preview has another origin. The phone app needs no CORS.
  await app.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: 7200,
  });
  exposeMessages(app, context.gateways);
  exposeInviteAging(app, context);
  await app.register(fakeAssistantRoutes, context);
  await serveApp(app, context);
  console.log(`API: ${app.listeningOrigin}`);
});

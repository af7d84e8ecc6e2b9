import type { DataSource } from 'typeorm';

export async function pruneVoiceData(dataSource: DataSource): Promise<void> {
  await dataSource.query(`
    DELETE FROM voice_links WHERE status = 'revoked';
    DELETE FROM voice_tokens WHERE "expiresAt" <= now();
    DELETE FROM voice_link_codes WHERE "expiresAt" <= now();
    DELETE FROM oauth_authorization_codes WHERE "expiresAt" <= now();
    DELETE FROM alexa_replies WHERE "createdAt" < now() - interval '1 hour';
    DELETE FROM voice_cooking_progress WHERE "updatedAt" < now() - interval '2 days';
  `);
}

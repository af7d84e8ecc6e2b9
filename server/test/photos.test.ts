import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildRecipeContent } from '../../domain';
import { addMember, createClient, createOwner, expectError, readBody, useTestServer } from './helpers';
import { createRow, readChanges, sendOperations } from './helpers/kitchen';
import { createImage, uploadPhoto } from './helpers/uploads';

const server = useTestServer();

const IMAGE = await createImage().toBuffer();
const CONTENT = buildRecipeContent({ title: 'Toast', ingredientLines: ['1 egg'], steps: ['Fry the egg.'] });

async function storePhoto(client, image = IMAGE, recipeId = 'shakshuka'): Promise<string> {
  return readBody(await uploadPhoto(client, recipeId, image)).photoId;
}

async function readMetadata(client, photoId, size) {
  return sharp((await client.get(`/photos/${photoId}/${size}`)).rawPayload).metadata();
}

async function countFiles({ household }) {
  const rows = await server.dataSource.query('SELECT FROM recipe_photo_files WHERE "householdId" = $1', [
    household.id,
  ]);
  return rows.length;
}

test('syncs a photo to the other members', async () => {
  const owner = await createOwner(server);
  const photoId = await storePhoto(owner);

  const { recipePhotos } = await readChanges(await addMember(server, owner.household));

  expect(recipePhotos).toMatchObject([{ id: 'shakshuka', photoId }]);
});

test.each([
  ['full', 1600, 1200],
  ['thumbnail', 640, 480],
])('resizes the %s photo', async (size, width, height) => {
  const owner = await createOwner(server);
  const photoId = await storePhoto(owner, await createImage(2400, 1800).toBuffer());

  expect(await readMetadata(owner, photoId, size)).toMatchObject({ format: 'jpeg', width, height });
});

test('applies the EXIF orientation', async () => {
  const owner = await createOwner(server);
  const photoId = await storePhoto(
    owner,
    await createImage(80, 60).withMetadata({ orientation: 6 }).toBuffer(),
  );

  expect(await readMetadata(owner, photoId, 'full')).toMatchObject({ width: 60, height: 80 });
});

test('strips the location', async () => {
  const owner = await createOwner(server);
  const image = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();

  expect((await readMetadata(owner, await storePhoto(owner, image), 'full')).exif).toBeUndefined();
});

test('hides a photo from another household', async () => {
  const photoId = await storePhoto(await createOwner(server));

  expectError(await (await createOwner(server)).get(`/photos/${photoId}/full`), 404, 'not_found');
});

test('hides a photo from a request without a token', async () => {
  const photoId = await storePhoto(await createOwner(server));

  expectError(await createClient(server).get(`/photos/${photoId}/full`), 401, 'unauthorized');
});

test('deletes the bytes of a replaced photo', async () => {
  const owner = await createOwner(server);
  await storePhoto(owner);
  await storePhoto(owner);

  expect(await countFiles(owner)).toBe(1);
});

test.each(['/recipe-photos', '/own-recipes'])('deletes the bytes after a deletion in %s', async (url) => {
  const owner = await createOwner(server);
  const id = await createRow(owner, '/own-recipes', CONTENT);
  await storePhoto(owner, IMAGE, id);

  readBody(await sendOperations(owner, url, [{ type: 'delete', id }]));

  expect(await countFiles(owner)).toBe(0);
});

test('refuses a photo of an unknown recipe', async () => {
  expectError(await uploadPhoto(await createOwner(server), randomUUID(), IMAGE), 409, 'recipe_not_found');
});

test('refuses a file that is not an image', async () => {
  const response = await uploadPhoto(await createOwner(server), 'shakshuka', Buffer.from('text'));

  expectError(response, 400, 'invalid_image');
});

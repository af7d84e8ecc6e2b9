import { describe, expect, test } from 'vitest';
import { BUNDLED_PRODUCTS } from '../seed/products';
import { ProductEntity } from '../src/products/entities';
import { MAX_HOUSEHOLD_PRODUCTS } from '../src/products/householdProducts';
import { seedProducts } from '../src/products/seedProducts';
import { addMember, createOwner, expectError, readBody, signUp, useTestServer } from './helpers';
import { createOperation, createRow, sendOperations } from './helpers/kitchen';

const OATS_BARCODE = '0030000010402';
const UNLISTED_BARCODE = '2000000000015';

const server = useTestServer();

const readProduct = async (client, barcode) => readBody(await client.get(`/products/${barcode}`));

describe('GET /products/:barcode', () => {
  test('returns the name, size, category and location of a bundled product', async () => {
    expect(await readProduct(await createOwner(server), OATS_BARCODE)).toEqual({
      name: 'Rolled oats',
      quantity: 1.191,
      unit: 'kg',
      category: 'dry_goods',
      location: 'pantry',
    });
  });

  test.each(['030000010402', '%20030000010402%20'])('finds the same product for %s', async (barcode) => {
    expect((await readProduct(await createOwner(server), barcode)).name).toBe('Rolled oats');
  });

  test('returns one pack for a product without a size', async () => {
    const [barcode] = BUNDLED_PRODUCTS.find(([, name, , size]) => name === 'Whole milk' && !size);
    const product = await readProduct(await createOwner(server), barcode);
    expect(product).toMatchObject({ quantity: 1, unit: 'pack', category: 'dairy', location: 'fridge' });
  });

  test('answers 404 for an unlisted barcode', async () => {
    const owner = await createOwner(server);
    expectError(await owner.get(`/products/${UNLISTED_BARCODE}`), 404, 'product_not_found');
  });

  test('refuses a wrong check digit', async () => {
    const owner = await createOwner(server);
    expectError(await owner.get('/products/0030000010403'), 400, 'invalid_barcode');
  });

  test('requires a household', async () => {
    const user = await signUp(server);
    expectError(await user.get(`/products/${OATS_BARCODE}`), 403, 'household_required');
  });
});

describe("a household's products", () => {
  test('give every member the fields that were saved', async () => {
    const owner = await createOwner(server);
    const fields = { name: 'Plum jam', quantity: 340, unit: 'g', category: 'condiments', location: 'fridge' };
    await createRow(owner, '/pantry', { ...fields, barcode: UNLISTED_BARCODE });
    expect(await readProduct(await addMember(server, owner.household), UNLISTED_BARCODE)).toEqual(fields);
  });

  test('are hidden from other households', async () => {
    await createRow(await createOwner(server), '/pantry', { name: 'Plum jam', barcode: UNLISTED_BARCODE });
    const neighbor = await createOwner(server);
    expectError(await neighbor.get(`/products/${UNLISTED_BARCODE}`), 404, 'product_not_found');
  });

  test('take precedence over the table, whichever form of the barcode was saved', async () => {
    const owner = await createOwner(server);
    await createRow(owner, '/pantry', { name: 'Porridge', barcode: '030000010402' });
    expect((await readProduct(owner, OATS_BARCODE)).name).toBe('Porridge');
  });

  test('outlive the pantry item', async () => {
    const owner = await createOwner(server);
    const id = await createRow(owner, '/pantry', { name: 'Plum jam', barcode: UNLISTED_BARCODE });
    readBody(await sendOperations(owner, '/pantry', [{ type: 'delete', id }]));
    expect((await readProduct(owner, UNLISTED_BARCODE)).name).toBe('Plum jam');
  });

  test('keep the last name of a barcode that one mutation contains twice', async () => {
    const owner = await createOwner(server);
    const operations = ['Plum jan', 'Plum jam'].map((name) =>
      createOperation({ name, barcode: UNLISTED_BARCODE }),
    );
    readBody(await sendOperations(owner, '/pantry', operations));
    expect((await readProduct(owner, UNLISTED_BARCODE)).name).toBe('Plum jam');
  });

  test('lose their oldest entry at the limit', async () => {
    const owner = await createOwner(server);
    const householdId = owner.household.id;
    await server.dataSource.query(
      `INSERT INTO household_products ("householdId", barcode, name, "updatedAt")
       SELECT $1, age, 'Tea', now() - age * interval '1 minute' FROM generate_series(1, $2) AS age`,
      [householdId, MAX_HOUSEHOLD_PRODUCTS],
    );
    await createRow(owner, '/pantry', { name: 'Plum jam', barcode: UNLISTED_BARCODE });
    const rows = await server.dataSource.query(
      'SELECT barcode FROM household_products WHERE "householdId" = $1 ORDER BY "updatedAt" LIMIT 1',
      [householdId],
    );
    expect(rows).toEqual([{ barcode: String(MAX_HOUSEHOLD_PRODUCTS - 1) }]);
  });
});

test('seeding again adds no product', async () => {
  await seedProducts(server.dataSource.manager);
  expect(await server.dataSource.manager.count(ProductEntity)).toBe(BUNDLED_PRODUCTS.length);
});

test('seeding deletes a bundled product that the seed no longer has', async () => {
  const { manager } = server.dataSource;
  await manager.insert(ProductEntity, { barcode: UNLISTED_BARCODE, name: 'Tea', source: 'bundled' });

  await seedProducts(manager);

  expect(await manager.existsBy(ProductEntity, { barcode: UNLISTED_BARCODE })).toBe(false);
});

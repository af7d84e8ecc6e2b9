import { createTestKitchen } from '../../test/createTestKitchen';
import { LIMITS } from '../limits';

let kitchen;
beforeEach(() => {
  kitchen = createTestKitchen();
});
const addItem = (fields, context?) => kitchen.create('pantry', fields, context);
const listItems = () => kitchen.listRows('pantry');
const deduct = (id, quantity, unit, deleteIfEmpty = false) =>
  kitchen.mutate('pantry', [{ type: 'deduct', id, quantity, unit, deleteIfEmpty }]);

describe('merging', () => {
  it('adds grams to kilograms', () => {
    addItem({ name: 'rice', quantity: 1.5, unit: 'kg' });
    addItem({ name: 'rice', quantity: 250, unit: 'g' });
    expect(listItems()).toMatchObject([{ quantity: 1.75, unit: 'kg' }]);
  });

  it('merges a plural into the singular and keeps the first spelling', () => {
    addItem({ name: 'peach', quantity: 1 });
    addItem({ name: ' Peaches', quantity: 4 });
    expect(listItems()).toMatchObject([{ name: 'peach', quantity: 5 }]);
  });

  it('keeps incompatible units in separate rows', () => {
    addItem({ name: 'yogurt', quantity: 2, unit: 'pcs' });
    addItem({ name: 'yogurt', quantity: 500, unit: 'g' });
    expect(listItems()).toHaveLength(2);
  });

  it('keeps the earlier expiry date', () => {
    addItem({ name: 'milk', expiresOn: '2027-06-20' });
    addItem({ name: 'milk', expiresOn: '2027-06-12' });
    expect(listItems()).toMatchObject([{ expiresOn: '2027-06-12' }]);
  });

  it('replaces the expiry date of a used-up row', () => {
    const { id } = addItem({ name: 'milk', expiresOn: '2027-06-01' });
    deduct(id, 1, 'pcs');
    addItem({ name: 'milk', expiresOn: '2027-06-20' });
    expect(listItems()).toMatchObject([{ quantity: 1, expiresOn: '2027-06-20' }]);
  });

  it('keeps explicitly different locations in separate rows', () => {
    addItem({ name: 'chicken', location: 'fridge' });
    addItem({ name: 'chicken', location: 'freezer' });
    expect(listItems().map((item) => item.location)).toEqual(['fridge', 'freezer']);
  });

  it("uses the existing row's location when none is given", () => {
    addItem({ name: 'chicken', location: 'freezer' });
    addItem({ name: 'chicken' });
    expect(listItems()).toMatchObject([{ location: 'freezer', quantity: 2 }]);
  });

  it('applies an update of a merged id to the surviving row', () => {
    const { id } = addItem({ name: 'eggs', quantity: 6 });
    kitchen.mutate('pantry', [{ type: 'create', id: 'merged', fields: { name: 'eggs', quantity: 6 } }]);
    kitchen.update('pantry', 'merged', { location: 'pantry' }, { baseVersion: 1 });
    expect(listItems()).toMatchObject([{ id, quantity: 12, location: 'pantry' }]);
  });
});

describe('conflicts', () => {
  it('keeps concurrent edits of different fields', () => {
    const { id } = addItem({ name: 'eggs', quantity: 6 });
    kitchen.update('pantry', id, { quantity: 4 }, { userId: 'jon', baseVersion: 1 });
    kitchen.update('pantry', id, { name: 'Large eggs' }, { baseVersion: 1 });
    expect(listItems()).toMatchObject([{ name: 'Large eggs', normalizedName: 'large egg', quantity: 4 }]);
  });

  it('identifies the other member when baseVersion is stale', () => {
    const { id } = addItem({ name: 'eggs' });
    kitchen.update('pantry', id, { quantity: 4 }, { userId: 'jon' });
    expect(kitchen.update('pantry', id, { quantity: 2 }, { baseVersion: 1 })).toEqual({
      id,
      changedBy: 'jon',
    });
  });

  it("reports no conflict with the user's own change", () => {
    const { id } = addItem({ name: 'eggs' });
    kitchen.update('pantry', id, { quantity: 4 });
    expect(kitchen.update('pantry', id, { quantity: 2 }, { baseVersion: 1 })).toEqual({ id });
  });
});

describe('deduction', () => {
  it('reaches exactly 0 after ten deductions of 0.1 l from 1 l', () => {
    const { id } = addItem({ name: 'milk', quantity: 1, unit: 'l' });
    for (let index = 0; index < 10; index++) deduct(id, 0.1, 'l');
    expect(listItems()).toMatchObject([{ quantity: 0 }]);
  });

  it('deletes an emptied row when deleteIfEmpty is set', () => {
    const { id } = addItem({ name: 'milk', quantity: 200, unit: 'ml' });
    deduct(id, 1, 'l', true);
    expect(listItems()).toEqual([]);
  });

  it('keeps a row that another member restocked', () => {
    const { id } = addItem({ name: 'milk', quantity: 1, unit: 'l' });
    addItem({ name: 'milk', quantity: 2, unit: 'l' }, { userId: 'jon' });
    deduct(id, 1, 'l', true);
    expect(listItems()).toMatchObject([{ quantity: 2 }]);
  });
});

describe('refusals', () => {
  const captureCode = (action) => {
    try {
      action();
    } catch (error) {
      return error.code;
    }
  };

  it('refuses a merge beyond the quantity limit', () => {
    addItem({ name: 'rice', quantity: LIMITS.quantity, unit: 'g' });
    expect(captureCode(() => addItem({ name: 'rice', quantity: 1, unit: 'g' }))).toBe('invalid_quantity');
  });

  it('refuses a quantity with four decimals', () => {
    expect(captureCode(() => addItem({ name: 'rice', quantity: 0.1234 }))).toBe('invalid_quantity');
  });

  it('refuses a blank name', () => {
    expect(captureCode(() => addItem({ name: ' \n' }))).toBe('invalid_name');
  });

  it('refuses an update of a deleted row', () => {
    expect(captureCode(() => kitchen.update('pantry', 'absent', { quantity: 1 }))).toBe('item_not_found');
  });

  it('applies no operation of a refused mutation', () => {
    const operations = ['rice', ''].map((name) => ({
      type: 'create',
      id: kitchen.createId(),
      fields: { name },
    }));
    captureCode(() => kitchen.mutate('pantry', operations));
    expect(listItems()).toEqual([]);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, getCalendarDate, proposeExpiryDate } from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { PantryItemScreen } from './PantryItemScreen';

const TODAY = getCalendarDate(Date.now());

const chooseOption = (name) => pressControl('radio', name);

describe('adding', () => {
  test('a suggested food brings its unit, category, location and expiry', async () => {
    const { listRows } = renderScreen(PantryItemScreen);

    await fillField('Name', 'spin');
    await pressButton('Spinach');
    await pressButton('Save');

    const expiresOn = proposeExpiryDate('spinach', 'fridge', TODAY);
    expect(listRows('pantry')).toMatchObject([
      { name: 'Spinach', unit: 'g', category: 'produce', location: 'fridge', expiresOn, source: 'manual' },
    ]);
  });

  test('saving returns to the tabs', async () => {
    const { navigations } = renderScreen(PantryItemScreen, { params: { name: 'Milk' } });

    await pressButton('Save');

    expect(navigations).toMatchObject([{ name: 'Tabs' }]);
  });

  test('an amount typed into the name becomes the quantity', async () => {
    const { listRows } = renderScreen(PantryItemScreen);

    await fillField('Name', '2 kg potatoes');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ name: 'potatoes', quantity: 2, unit: 'kg' }]);
  });

  test('a suggestion keeps the amount typed into the name', async () => {
    const { listRows } = renderScreen(PantryItemScreen);

    await fillField('Name', '300 g spin');
    await pressButton('Spinach');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ name: 'Spinach', quantity: 300, unit: 'g' }]);
  });

  test('a size stays in the name when a quantity was entered', async () => {
    const { listRows } = renderScreen(PantryItemScreen);

    await fillField('Quantity', '6');
    await fillField('Name', 'Cola 330ml');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ name: 'Cola 330ml', quantity: 6 }]);
  });

  test('typing a name keeps what the user chose', async () => {
    const { listRows } = renderScreen(PantryItemScreen);

    await chooseOption('pack');
    await chooseOption('Freezer');
    await chooseOption('1 week');
    await fillField('Name', 'Spinach');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([
      { unit: 'pack', location: 'freezer', expiresOn: addDays(TODAY, 7) },
    ]);
  });

  test('a typed quantity keeps its unit when the name changes', async () => {
    const { listRows } = renderScreen(PantryItemScreen, { params: { name: 'Butter' } });

    await fillField('Quantity', '200');
    await fillField('Name', 'Milk');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ quantity: 200, unit: 'g' }]);
  });

  test('the proposed expiry can be cleared', async () => {
    const { listRows } = renderScreen(PantryItemScreen, { params: { name: 'Milk' } });

    await chooseOption('No date');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ expiresOn: null }]);
  });

  test('the expiry can be picked', async () => {
    const { listRows } = renderScreen(PantryItemScreen, { params: { name: 'Milk' } });

    await pressButton(/^Expiry date/);
    await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2031-02-03'));
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ expiresOn: '2031-02-03' }]);
  });

  test.each([
    ['Name', '  ', 'Enter a name'],
    ['Name', 'x'.repeat(121), 'Use at most 120 characters'],
    ['Quantity', '0', 'Enter more than 0'],
  ])('an invalid %s is explained and not saved (%#)', async (label, text, expectedMessage) => {
    const { listRows } = renderScreen(PantryItemScreen, { params: { name: 'Milk' } });

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listRows('pantry')).toEqual([]);
  });

  test('a double tap saves once', async () => {
    const { listRows } = renderScreen(PantryItemScreen, { params: { name: 'Lemons' } });

    await pressButton('Save');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ quantity: 1 }]);
  });
});

describe('adding a food that is in stock', () => {
  const options = {
    params: { name: 'Peaches' },
    rows: { pantry: [{ name: 'Peach', quantity: 4, location: 'freezer' }] },
  };

  test('announces the merge before saving', async () => {
    renderScreen(PantryItemScreen, options);

    expect(await screen.findByText('Adds to the 4 pcs already in the freezer')).toBeOnTheScreen();
  });

  test("merges in the existing row's location", async () => {
    const { listRows } = renderScreen(PantryItemScreen, options);

    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ quantity: 5, location: 'freezer' }]);
  });

  test('reports the merged amount', async () => {
    renderScreen(PantryItemScreen, options);

    await pressButton('Save');

    expect(screen.getByText('Combined with your peach: 5 pcs now')).toBeOnTheScreen();
  });

  test('creates a second row in a chosen location', async () => {
    const { listRows } = renderScreen(PantryItemScreen, options);

    await chooseOption('Fridge');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ location: 'freezer' }, { location: 'fridge' }]);
  });
});

describe('editing', () => {
  function renderMilk(Screen = PantryItemScreen) {
    return renderScreen(Screen, {
      params: { itemId: 'milk' },
      rows: { pantry: [{ id: 'milk', name: 'Milk', quantity: 1, unit: 'l' }] },
    });
  }

  test('sends only the changed amount, with the version that the form opened on', async () => {
    const { applyOperation, listQueuedOperations } = renderMilk();
    applyOperation('pantry', { type: 'update', id: 'milk', baseVersion: 1, fields: { location: 'freezer' } });

    await fillField('Quantity', '0,75');
    await pressButton('Save');

    expect(listQueuedOperations().pop()).toEqual({
      type: 'update',
      id: 'milk',
      baseVersion: 1,
      fields: { quantity: 0.75, unit: 'l' },
    });
  });

  test("does not combine its quantity with another member's unit", async () => {
    const { applyOperation, listRows } = renderMilk();
    applyOperation('pantry', {
      type: 'update',
      id: 'milk',
      baseVersion: 1,
      fields: { quantity: 500, unit: 'ml' },
    });

    await fillField('Quantity', '2');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ quantity: 2, unit: 'l' }]);
  });

  test('sends nothing without a change', async () => {
    const { listQueuedOperations } = renderMilk();

    await pressButton('Save');

    expect(listQueuedOperations()).toEqual([]);
  });

  test('warns when the item is deleted meanwhile', async () => {
    const { applyOperation } = renderMilk();
    await fillField('Name', 'Oat milk');

    applyOperation('pantry', { type: 'delete', id: 'milk' });

    expect(screen.getByText('Someone deleted this item')).toBeOnTheScreen();
  });

  test('saving restores an item that was deleted meanwhile', async () => {
    const { applyOperation, listRows } = renderMilk();
    await fillField('Name', 'Oat milk');
    applyOperation('pantry', { type: 'delete', id: 'milk' });

    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ name: 'Oat milk', quantity: 1, unit: 'l' }]);
  });

  test('a used-up item can be edited without restocking it', async () => {
    function FormOnceUsedUp(props) {
      const isUsedUp = useKitchenStore(({ kitchen }) => kitchen.pantry.get('milk').quantity === 0);
      return isUsedUp && <PantryItemScreen {...props} />;
    }
    const { applyOperation, listRows } = renderMilk(FormOnceUsedUp);
    applyOperation('pantry', { type: 'deduct', id: 'milk', quantity: 1, unit: 'l', deleteIfEmpty: false });

    await fillField('Name', 'Oat milk');
    await pressButton('Save');

    expect(listRows('pantry')).toMatchObject([{ name: 'Oat milk', quantity: 0 }]);
  });

  test('Delete removes the item and offers Undo', async () => {
    const { listRows } = renderMilk();

    await pressButton('Delete');

    expect(listRows('pantry')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

describe('after a scan', () => {
  const barcode = '0030000010402';
  const product = {
    name: 'Rolled oats',
    quantity: 1.19,
    unit: 'kg',
    category: 'dry_goods',
    location: 'pantry',
  };

  test('saves the product with its barcode and a proposed expiry', async () => {
    const { listRows } = renderScreen(PantryItemScreen, { params: { scanned: { barcode, product } } });

    await pressButton('Save');

    const expiresOn = proposeExpiryDate(product.name, 'pantry', TODAY);
    expect(listRows('pantry')).toMatchObject([{ ...product, barcode, source: 'barcode', expiresOn }]);
  });

  test('"Save and scan next" returns to the scanner', async () => {
    const { navigations } = renderScreen(PantryItemScreen, { params: { scanned: { barcode, product } } });

    await pressButton('Save and scan next');

    expect(navigations).toMatchObject([{ name: 'ScanBarcode' }]);
  });

  test('an unknown product shows its barcode', async () => {
    renderScreen(PantryItemScreen, { params: { scanned: { barcode, product: null } } });

    expect(await screen.findByText(`Barcode ${barcode}`)).toBeOnTheScreen();
  });

  test('an unknown product requires a name', async () => {
    renderScreen(PantryItemScreen, { params: { scanned: { barcode, product: null } } });

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { useReceiptCorrectionSync } from '../../hooks/useReceiptCorrectionSync';
import { useToastStore } from '../../stores/toastStore';
import { createTestAdapters } from '../../test/createTestAdapters';
import { createNoContentResponse } from '../../test/fakeApi';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { ReviewReceiptScreen } from './ReviewReceiptScreen';

const LINES = [
  {
    raw: 'WHL MLK',
    name: 'Whole milk',
    quantity: 2,
    unit: 'l',
    selected: true,
    category: 'dairy',
    isFood: true,
  },
  {
    raw: 'GV PARM',
    name: 'GV PARM',
    quantity: 1,
    unit: 'pcs',
    selected: true,
    category: 'other',
    isFood: true,
  },
  {
    raw: 'PPR TWL',
    name: 'Paper towels',
    quantity: 1,
    unit: 'pack',
    selected: false,
    category: 'household',
    isFood: false,
  },
];

function SyncedReviewScreen(props) {
  useReceiptCorrectionSync();
  return <ReviewReceiptScreen {...props} />;
}

const renderReview = (rows = {}, options = {}) =>
  renderScreen(SyncedReviewScreen, {
    ...options,
    params: { lines: LINES },
    rows,
    api: { 'PUT /receipts/corrections': createNoContentResponse },
  });

const listNames = (rows) => rows.map(({ name }) => name);

async function submitLine(buttonName, values) {
  await pressButton(buttonName);
  for (const [label, text] of Object.entries(values)) await fillField(label, text);
  await pressButton('Done');
}

async function saveLine(buttonName, values) {
  await submitLine(buttonName, values);
  await waitFor(() => expect(screen.queryByText('Done')).not.toBeOnTheScreen());
}

test('adds the selected lines to the pantry', async () => {
  const { listRows } = renderReview();
  await pressButton('Add selected (2)');
  expect(listRows('pantry')).toMatchObject([
    { name: 'Whole milk', quantity: 2, unit: 'l', source: 'receipt', expiresOn: expect.any(String) },
    { name: 'GV PARM' },
  ]);
});

test('queues one mutation for all lines', async () => {
  const { kitchenStore } = renderReview();
  await pressButton('Add selected (2)');
  expect(kitchenStore.getState().queue).toHaveLength(1);
});

test('does not double the quantities on a second press', async () => {
  const { listRows } = renderReview();
  await pressButton('Add selected (2)');
  await pressButton('Add selected (2)');
  expect(listRows('pantry')[0].quantity).toBe(2);
});

test('leaves out an unchecked line', async () => {
  const { listRows } = renderReview();
  await pressControl('checkbox', 'GV PARM');
  await pressButton('Add selected (1)');
  expect(listNames(listRows('pantry'))).toEqual(['Whole milk']);
});

test('selects all lines, including non-food', async () => {
  renderReview();
  await pressButton('Select all');
  expect(screen.getByRole('checkbox', { name: 'Paper towels' })).toBeChecked();
});

test('adds a renamed line under the category of its new name', async () => {
  const { listRows } = renderReview({}, { isOnline: false });
  await saveLine(/GV PARM/, { Name: 'Parmesan', Quantity: '0,5' });
  await pressButton('Add selected (2)');
  expect(listRows('pantry')[1]).toMatchObject({ name: 'Parmesan', quantity: 0.5, category: 'dairy' });
});

test('sends only the renamed lines as corrections', async () => {
  const { requests } = renderReview();
  await saveLine(/GV PARM/, { Name: 'Parmesan' });
  await pressButton('Add selected (2)');
  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { corrections: [{ raw: 'GV PARM', name: 'Parmesan' }] } }]),
  );
});

test('sends corrections made offline after a restart', async () => {
  const adapters = createTestAdapters();
  const { unmount } = renderReview({}, { adapters, isOnline: false });
  await saveLine(/GV PARM/, { Name: 'Parmesan' });
  await pressButton('Add selected (2)');
  unmount();

  const { requests, receiptCorrectionStore } = renderReview({}, { adapters });

  await waitFor(() => expect(receiptCorrectionStore.getState().batches).toEqual([]));
  expect(requests).toMatchObject([{ body: { corrections: [{ raw: 'GV PARM', name: 'Parmesan' }] } }]);
});

test('refuses an empty name', async () => {
  renderReview();
  await submitLine(/GV PARM/, { Name: ' ' });
  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

test('adds a missed line', async () => {
  const { listRows } = renderReview();
  await saveLine('Add a missed item', { Name: 'Lemons' });
  await pressButton('Add selected (3)');
  expect(listNames(listRows('pantry'))).toContain('Lemons');
});

describe('the shopping list', () => {
  const rows = { list: [{ name: 'Milk' }, { name: 'Paper towels' }] };

  test('loses the items that the selected lines cover', async () => {
    const { listRows } = renderReview(rows);
    await pressButton('Add selected (2)');
    await pressButton('Clear (1)');
    expect(listNames(listRows('list'))).toEqual(['Paper towels']);
  });

  test('is offered without an Undo toast behind the sheet', async () => {
    renderReview(rows);
    await pressButton('Add selected (2)');
    expect(useToastStore.getState().toast).toBeNull();
  });

  test.each(['Keep on list', 'Clear (1)'])('and the pantry are restored by Undo after %s', async (label) => {
    const { listRows } = renderReview(rows);
    await pressButton('Add selected (2)');
    await pressButton(label);
    await pressButton('Undo');
    expect([listRows('pantry').length, listRows('list').length]).toEqual([0, 2]);
  });

  test('keeps its items if the user declines', async () => {
    const { listRows } = renderReview(rows);
    await pressButton('Add selected (2)');
    await pressButton('Keep on list');
    expect(listRows('list')).toHaveLength(2);
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestAdapters } from '../../test/createTestAdapters';
import { createErrorResponse } from '../../test/fakeApi';
import { changeAppState, fillField, pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { ScanBarcodeScreen } from './ScanBarcodeScreen';

const BARCODE = '0030000010402';
const LOOKUP_ROUTE = `GET /products/${BARCODE}`;
const OATS = { name: 'Rolled oats', quantity: 1.191, unit: 'kg', category: 'dry_goods', location: 'pantry' };

const renderScanner = (options = {}) =>
  renderScreen(ScanBarcodeScreen, { api: { [LOOKUP_ROUTE]: () => OATS }, ...options });
const scanDigits = async (digits) => fireEvent(await screen.findByTestId('barcode-scanner'), 'scan', digits);
const getScannerProps = () => screen.getByTestId('barcode-scanner').props;

function expectItemForm(navigations, product) {
  const params = { scanned: { barcode: BARCODE, product } };
  return waitFor(() => expect(navigations).toMatchObject([{ name: 'PantryItem', params }]));
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('a scan', () => {
  test('opens the item form with the product', async () => {
    const { navigations } = renderScanner();
    await scanDigits('030000010402');
    await expectItemForm(navigations, OATS);
  });

  test('is handled once when several frames report it', async () => {
    const { navigations, requests, adapters } = renderScanner();
    await scanDigits(BARCODE);
    await scanDigits(BARCODE);
    await expectItemForm(navigations, OATS);
    expect(requests).toHaveLength(1);
    expect(adapters.haptics.trigger).toHaveBeenCalledTimes(1);
  });

  test('with a wrong check digit is ignored', async () => {
    const { navigations, requests } = renderScanner();
    await scanDigits('0030000010403');
    await scanDigits(BARCODE);
    await expectItemForm(navigations, OATS);
    expect(requests).toHaveLength(1);
  });

  test('of an unknown product opens the item form with only the barcode', async () => {
    const { navigations } = renderScanner({
      api: { [LOOKUP_ROUTE]: () => createErrorResponse(404, 'product_not_found') },
    });
    await scanDigits(BARCODE);
    await expectItemForm(navigations, null);
  });

  test('sends no request offline', async () => {
    const { navigations, requests } = renderScanner({ isOnline: false });
    await scanDigits(BARCODE);
    await expectItemForm(navigations, null);
    expect(requests).toEqual([]);
  });
});

describe('typed digits', () => {
  async function typeDigits(digits) {
    await pressButton('Type the barcode');
    await fillField('Barcode number', digits);
    await pressButton('Look up');
  }

  test('are looked up', async () => {
    const { navigations } = renderScanner();
    await typeDigits('030000010402');
    await expectItemForm(navigations, OATS);
  });

  test('with a wrong check digit show a message', async () => {
    renderScanner();
    await typeDigits('030000010403');
    expect(await screen.findByText(/One digit looks wrong/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('is requested when the screen opens', async () => {
    renderScanner({ adapters: createTestAdapters({ cameraPermission: 'undetermined' }) });
    expect(await screen.findByTestId('barcode-scanner')).toBeOnTheScreen();
  });

  test('stops in the background', async () => {
    renderScanner();
    await screen.findByTestId('barcode-scanner');
    await changeAppState('background');
    expect(getScannerProps().isActive).toBe(false);
  });

  test('turns its torch on', async () => {
    renderScanner();
    await screen.findByTestId('barcode-scanner');
    await pressButton('Turn light on');
    expect(getScannerProps().isTorchOn).toBe(true);
  });

  test.each(['denied', 'unavailable'])('offers the settings when %s', async (cameraPermission) => {
    const { adapters } = renderScanner({ adapters: createTestAdapters({ cameraPermission }) });
    await pressButton('Open settings');
    expect(adapters.system.openSettings).toHaveBeenCalled();
  });

  test('starts on resume once it has been allowed in the settings', async () => {
    const { adapters } = renderScanner({ adapters: createTestAdapters({ cameraPermission: 'denied' }) });
    await screen.findByText('Camera access is off');
    adapters.camera.getPermission.mockResolvedValue('granted');
    await changeAppState('active');
    expect(getScannerProps().isActive).toBe(true);
  });

  test('can be restarted after an error', async () => {
    renderScanner();
    fireEvent(await screen.findByTestId('barcode-scanner'), 'error', new Error('The camera is in use.'));
    await pressButton('Try again');
    expect(await screen.findByTestId('barcode-scanner')).toBeOnTheScreen();
  });
});

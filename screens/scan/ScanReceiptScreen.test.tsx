import { screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '../../domain';
import { createTestAdapters, TEST_PHOTO } from '../../test/createTestAdapters';
import { createErrorResponse, throwNetworkError } from '../../test/fakeApi';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { ScanReceiptScreen } from './ScanReceiptScreen';

const LINES = [
  {
    raw: 'BANANAS',
    name: 'Bananas',
    quantity: 1,
    unit: 'kg',
    selected: true,
    category: 'produce',
    isFood: true,
  },
];

function renderScanner(respond = () => ({ lines: LINES }), options = {}) {
  return renderScreen(ScanReceiptScreen, { api: { 'POST /receipts/parse': respond }, ...options });
}

async function takePhoto() {
  await screen.findByTestId('photo-camera');
  await pressButton('Take photo');
}

/** Makes `fetch` settle only when its request is aborted. */
function suspendRequests() {
  fetch
    .mockClear()
    .mockImplementation(
      (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
}

const expectReview = (navigations) =>
  waitFor(() => expect(navigations).toMatchObject([{ name: 'ReviewReceipt', params: { lines: LINES } }]));

const expectPhotoDeleted = ({ files }) =>
  waitFor(() => expect(files.remove).toHaveBeenCalledWith(TEST_PHOTO));

test('a photo opens the review', async () => {
  const { navigations } = renderScanner();
  await takePhoto();
  await expectReview(navigations);
});

test('a library photo works with the camera denied', async () => {
  const { navigations } = renderScanner(undefined, {
    adapters: createTestAdapters({ cameraPermission: 'denied' }),
  });
  await screen.findByText('Camera access is off');
  await pressButton('Choose a photo');
  await expectReview(navigations);
});

test('cancelling returns to the camera', async () => {
  renderScanner();
  suspendRequests();
  await takePhoto();
  await pressButton('Cancel');
  expect(await screen.findByTestId('photo-camera')).toBeOnTheScreen();
});

describe('the photo is deleted', () => {
  test.each([
    ['a result', undefined],
    ['a refusal', () => createErrorResponse(400, 'invalid_image')],
  ])('after %s', async (_, respond) => {
    const { adapters } = renderScanner(respond);
    await takePhoto();
    await expectPhotoDeleted(adapters);
  });

  test.each([
    ['cancelling', () => pressButton('Cancel')],
    ['leaving the screen', () => screen.unmount()],
  ])('on %s', async (_, interrupt) => {
    const { adapters } = renderScanner();
    suspendRequests();
    await takePhoto();
    await waitFor(() => expect(fetch).toHaveBeenCalled());
    await interrupt();
    await expectPhotoDeleted(adapters);
  });
});

describe('after a network failure', () => {
  async function failFirstUpload() {
    const view = renderScanner(jest.fn(() => ({ lines: LINES })).mockImplementationOnce(throwNetworkError));
    await takePhoto();
    await screen.findByRole('button', { name: 'Try again' });
    return view;
  }

  test('the photo is kept', async () => {
    const { adapters } = await failFirstUpload();
    expect(adapters.files.remove).not.toHaveBeenCalled();
  });

  test('Try again reads the same photo', async () => {
    const { navigations } = await failFirstUpload();
    await pressButton('Try again');
    await expectReview(navigations);
  });

  test.each([
    ['a successful retry', () => pressButton('Try again')],
    ['Retake', () => pressButton('Retake')],
    ['leaving the screen', () => screen.unmount()],
  ])('the photo is deleted on %s', async (_, finish) => {
    const { adapters } = await failFirstUpload();
    await finish();
    await expectPhotoDeleted(adapters);
  });
});

describe('a failure', () => {
  test.each([
    ['no lines', () => ({ lines: [] }), "Couldn't read this receipt"],
    ['a timeout', () => createErrorResponse(504, 'reader_timeout'), "Couldn't read this receipt"],
    ['a full queue', () => createErrorResponse(503, 'reader_busy'), 'The reader is busy'],
    ['too many pixels', () => createErrorResponse(413, 'image_too_large'), 'That photo is too large'],
  ])('is explained for %s', async (_, respond, expectedTitle) => {
    renderScanner(respond);
    await takePhoto();
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('is explained offline', async () => {
    renderScanner(throwNetworkError, { isOnline: false });
    await takePhoto();
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test('is reported without an upload for a file above the limit', async () => {
    const { adapters, requests } = renderScanner();
    adapters.imagePicker.pickFromLibrary.mockResolvedValue({
      ...TEST_PHOTO,
      byteCount: LIMITS.imageBytes + 1,
    });
    await pressButton('Choose a photo');
    expect(await screen.findByText('That photo is too large')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('returns to the camera on Retake', async () => {
    renderScanner(() => ({ lines: [] }));
    await takePhoto();
    await pressButton('Retake');
    expect(await screen.findByTestId('photo-camera')).toBeOnTheScreen();
  });

  test('opens the item form on Manual', async () => {
    const { navigations } = renderScanner(() => ({ lines: [] }));
    await takePhoto();
    await pressButton('Manual');
    expect(navigations).toMatchObject([{ name: 'PantryItem' }]);
  });
});

import { act, renderHook } from '@testing-library/react-native';
import { AdaptersContext } from '../../contexts/AdaptersContext';
import { createTestAdapters } from '../../test/createTestAdapters';
import { RESCAN_COOLDOWN_MS, useBarcodeScan } from './useBarcodeScan';

const mockLookUp = jest.fn();
let mockFocusScreen;

jest.mock('../../hooks/useProductLookup', () => ({ useProductLookup: () => ({ mutate: mockLookUp }) }));
jest.mock('@react-navigation/native', () => ({
  useNavigation: jest.fn(),
  useFocusEffect: (effect) => (mockFocusScreen = effect),
}));

const FIRST_BARCODE = '0030000010402';
const SECOND_BARCODE = '0042100005264';

const listLookedUpBarcodes = () => mockLookUp.mock.calls.map(([barcode]) => barcode);

/** Scans one barcode, returns to the screen as "Save and scan next" does, and returns the scan handler. */
function scanAndReturn() {
  const wrapper = (props) => <AdaptersContext.Provider value={createTestAdapters()} {...props} />;
  const { handleScan } = renderHook(useBarcodeScan, { wrapper }).result.current;
  const blurScreen = mockFocusScreen();
  handleScan(FIRST_BARCODE);
  blurScreen();
  mockFocusScreen();
  mockLookUp.mockClear();
  return handleScan;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ignores the previous barcode right after a return', () => {
  const handleScan = scanAndReturn();
  handleScan(FIRST_BARCODE);
  handleScan(SECOND_BARCODE);
  expect(listLookedUpBarcodes()).toEqual([SECOND_BARCODE]);
});

test('accepts the previous barcode after the cooldown', () => {
  const handleScan = scanAndReturn();
  act(() => jest.advanceTimersByTime(RESCAN_COOLDOWN_MS));
  handleScan(FIRST_BARCODE);
  expect(listLookedUpBarcodes()).toEqual([FIRST_BARCODE]);
});

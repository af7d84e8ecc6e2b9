import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AdaptersContext } from '../contexts/AdaptersContext';
import { ApiError } from '../services/api/errors';
import { TEST_PHOTO } from '../test/createTestAdapters';
import { usePhotoUpload } from './usePhotoUpload';

const getPhoto = async () => TEST_PHOTO;

async function renderFailingUpload() {
  const files = { remove: jest.fn(async () => {}) };
  const upload = jest.fn().mockRejectedValue(new ApiError(503, 'reader_busy', 'The queue is full.'));
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <AdaptersContext.Provider value={{ files }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AdaptersContext.Provider>
  );
  return { files, upload, ...(await renderHook(() => usePhotoUpload(upload), { wrapper })) };
}

describe('after a retryable failure', () => {
  let view;
  beforeEach(async () => {
    view = await renderFailingUpload();
    await act(() => view.result.current.startUpload(getPhoto));
    await waitFor(() => expect(view.result.current.canRetry).toBe(true));
  });

  test('the photo is kept', () => {
    expect(view.files.remove).not.toHaveBeenCalled();
  });

  test('a successful retry deletes the photo', async () => {
    view.upload.mockResolvedValue('saved');
    await act(() => view.result.current.retryUpload());
    await waitFor(() => expect(view.result.current.result).toBe('saved'));
    expect(view.files.remove.mock.calls).toEqual([[TEST_PHOTO]]);
  });

  test('a reset deletes the photo', async () => {
    await act(() => view.result.current.resetUpload());
    expect(view.files.remove.mock.calls).toEqual([[TEST_PHOTO]]);
  });

  test('unmounting deletes the photo', async () => {
    await view.unmount();
    expect(view.files.remove.mock.calls).toEqual([[TEST_PHOTO]]);
  });
});

test('a failed upload that started after unmounting deletes the photo', async () => {
  const { files, result, unmount } = await renderFailingUpload();
  const { startUpload } = result.current;
  await unmount();
  startUpload(getPhoto);
  await waitFor(() => expect(files.remove).toHaveBeenCalledWith(TEST_PHOTO));
});

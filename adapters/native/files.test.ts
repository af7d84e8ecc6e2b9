import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { nativeFiles } from './files';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: (error) => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { exists: jest.fn(), unlink: jest.fn(), fetch: jest.fn(), stat: async () => ({ size: 3 }) },
}));

const REQUEST = { url: 'https://api.example/export', headers: {}, fileName: 'my recipes #1.zip' };

beforeEach(() => {
  jest.clearAllMocks();
  FileSystem.exists.mockResolvedValue(true);
});

test('pickDocument returns the cached copy', async () => {
  pick.mockResolvedValue([{ uri: 'content://original', name: 'a.zip', type: 'application/zip', size: 3 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/a.zip' }]);

  expect(await nativeFiles.pickDocument()).toMatchObject({ uri: 'file:///cache/a.zip' });
});

test('pickDocument resolves to null on cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFiles.pickDocument()).toBeNull();
});

test('download deletes the body of an error response', async () => {
  FileSystem.fetch.mockResolvedValue({ status: 401 });

  await expect(nativeFiles.download(REQUEST)).rejects.toThrow('401');

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/my recipes #1.zip');
});

test('remove deletes a download whose name needs URI encoding', async () => {
  FileSystem.fetch.mockResolvedValue({ status: 200, getHeader: () => 'application/zip' });

  await nativeFiles.remove(await nativeFiles.download(REQUEST));

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/my recipes #1.zip');
});

test('remove skips an absent file', async () => {
  FileSystem.exists.mockResolvedValue(false);

  await nativeFiles.remove({ uri: 'file:///cache/a.jpg' });

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('remove resolves when the deletion fails', async () => {
  FileSystem.unlink.mockRejectedValueOnce(new Error('Permission denied'));

  await expect(nativeFiles.remove({ uri: 'file:///cache/a.jpg' })).resolves.toBeUndefined();
});

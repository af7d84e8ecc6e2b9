import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { ExportRow } from './ExportRow';

const pressExport = () => fireEvent.press(screen.getByRole('button', { name: /Export my data/ }));

async function shareExport({ adapters }) {
  pressExport();
  await waitFor(() => expect(adapters.share.shareFile).toHaveBeenCalled());
  await screen.findByRole('button', { name: /Export my data/ });
}

jest.useFakeTimers();

test('shares the downloaded archive', async () => {
  const view = renderScreen(ExportRow);

  await shareExport(view);

  expect(view.adapters.share.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'sorrel-export.zip' }),
  );
});

test('shows how much has been downloaded', async () => {
  const { adapters } = renderScreen(ExportRow);
  adapters.files.download.mockImplementation(
    ({ onProgress }) => new Promise(() => onProgress(3 * 1024 * 1024)),
  );

  pressExport();

  expect(await screen.findByText('Downloading… 3 MB')).toBeOnTheScreen();
});

test('removes the temporary file once the receiving app has had time to read it', async () => {
  const view = renderScreen(ExportRow);
  await shareExport(view);
  expect(view.adapters.files.remove).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect(view.adapters.files.remove).toHaveBeenCalledTimes(1);
});

test('removes the temporary file when it unmounts', async () => {
  const view = renderScreen(ExportRow);
  await shareExport(view);

  screen.unmount();

  expect(view.adapters.files.remove).toHaveBeenCalledTimes(1);
});

test('says that it needs a connection', async () => {
  const { adapters } = renderScreen(ExportRow, { isOnline: false });
  adapters.files.download.mockRejectedValue(new Error('Network request failed'));

  pressExport();

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('does not export while a change is unsent', async () => {
  const { adapters, addRow } = renderScreen(ExportRow, { isOnline: false });
  addRow('list', { name: 'Milk' });

  pressExport();

  expect(await screen.findByText(/^1 change on this phone would be missing/)).toBeOnTheScreen();
  expect(adapters.files.download).not.toHaveBeenCalled();
});

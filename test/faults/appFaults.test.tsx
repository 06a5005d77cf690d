import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import * as reportModule from 'formats/report/report';

import { edition } from '../catalog';
import { findButton, findText, pressButton, renderApp } from '../renderApp';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'AAAA'),
}));

/** Presses Share, then reports the layout of the hidden copy twice, as a device may. */
const shareResult = async () => {
  await pressButton('Calculate');
  await pressButton('Share');
  const [hiddenText] = screen.getAllByText('Total', {
    includeHiddenElements: true,
  });
  fireEvent(hiddenText, 'layout');
  fireEvent(hiddenText, 'layout');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Share' })).not.toBeBusy(),
  );
};

beforeEach(() => jest.useFakeTimers());

it('recovers from a render error with the route and count intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const buildReport = jest
    .spyOn(reportModule, 'buildReport')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });
  await renderApp();
  await pressButton('Calculate');
  await findText('Something went wrong');
  buildReport.mockRestore();
  consoleError.mockRestore();

  await pressButton('Back to Plan');

  expect(await findText('9 of 10 free calculations left')).toBeOnTheScreen();
  expect(screen.getAllByTestId('route-point')).toHaveLength(2);
});

it('shows Plan while the airports are still loading', async () => {
  await renderApp({
    airports: { edition, loadCatalog: () => new Promise(() => undefined) },
  });
  expect(await findButton('Calculate')).toBeEnabled();
});

it('offers a retry when the airports fail to load', async () => {
  await renderApp({
    airports: {
      edition,
      loadCatalog: () => Promise.reject(new Error('Load failed')),
    },
  });
  await pressButton('Type route');
  expect(await findButton('Try again')).toBeOnTheScreen();
});

it('says when a route edit could not be saved', async () => {
  const { storage } = await renderApp();
  storage.remainingWriteCount = 0;
  await pressButton('Reverse');
  expect(await findText('Your latest changes are not saved')).toBeOnTheScreen();
});

it('keeps a form open with its text when saving fails', async () => {
  const { storage } = await renderApp();
  storage.remainingWriteCount = 0;
  fireEvent.press(screen.getByLabelText('Waypoints'));
  await pressButton('Add waypoint');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mast');
  fireEvent.changeText(screen.getByLabelText('Latitude'), '50.5, 8.5');

  await pressButton('Save');

  expect(await findText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mast');
});

it('refuses a file over 5 MB without reading it', async () => {
  const { files } = await renderApp();
  files.pickFile.mockResolvedValue({
    name: 'big.kml',
    uri: 'file:///big.kml',
    sizeBytes: 6_000_000,
  });
  fireEvent.press(screen.getByLabelText('Waypoints'));
  await pressButton('Import KML');
  await findText('It is too large. The limit is 5 MB.');
  expect(files.readBytes).not.toHaveBeenCalled();
});

it('captures a result once, with the option that iOS needs for tall views', async () => {
  const { sharing } = await renderApp();
  await shareResult();
  expect(captureRef).toHaveBeenLastCalledWith(expect.anything(), {
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
  expect(sharing.shareFile.mock.calls).toEqual([
    [
      {
        baseName: expect.stringMatching(/^Legwork-TURN-1-TURN-2-2027-01/),
        extension: 'png',
        content: 'AAAA',
      },
    ],
  ]);
});

it('says when sharing fails', async () => {
  const { sharing } = await renderApp();
  sharing.shareFile.mockRejectedValue(new Error('No space'));
  await shareResult();
  expect(await findText(/Could not share/)).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { pressButton } from '../../../test/actions';
import { buildPhotos, mockPickedFiles } from '../../../test/pagePickers';
import { renderScreen } from '../../../test/render';
import { AnswerSheetUploadScreen } from './AnswerSheetUploadScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const params = { examId: 'paper-exam' };

async function renderWithPages(count: number, options = {}) {
  const rendered = await renderScreen(AnswerSheetUploadScreen, { params, ...options });
  mockPickedFiles(buildPhotos(count));
  await pressButton('Photos');
  await screen.findByLabelText('Open page 1');
  return rendered;
}

/** Hands in, and resolves to the request's fields and to the sources that the queue copied its files from. */
async function handIn({ fakeApi, device }) {
  await waitFor(() => expect(screen.getByRole('button', { name: /^Hand in/ })).toBeEnabled());
  await pressButton(/^Hand in/);
  await waitFor(() => expect(fakeApi.getRequests('uploadAnswerSheet')).toHaveLength(1));
  const sources = device.files.importFile.mock.calls
    .filter(([, path]) => path.startsWith('uploads/'))
    .map(([uri]) => uri);
  return { fields: fakeApi.getRequests('uploadAnswerSheet')[0].body.fields, sources };
}

it('uploads the pages in the order that the candidate arranged', async () => {
  const rendered = await renderWithPages(2);

  await pressButton('Page 2 options');
  fireEvent.press(screen.getByText('Move earlier'));

  expect((await handIn(rendered)).sources).toEqual([
    expect.stringContaining('photo2'),
    expect.stringContaining('photo1'),
  ]);
});

it('uploads a retaken page in place of the original', async () => {
  const rendered = await renderWithPages(1);
  mockPickedFiles([{ name: 'retaken.jpg', mimeType: 'image/jpeg' }]);

  await pressButton('Page 1 options');
  fireEvent.press(screen.getByText('Retake'));
  await waitFor(() => expect(rendered.device.files.importFile).toHaveBeenCalledTimes(2));

  expect((await handIn(rendered)).sources).toEqual([expect.stringContaining('retaken')]);
});

it("uploads an examiner's pages for the chosen candidate", async () => {
  const candidate = { id: 'member-tomas', displayName: 'Tomas Lind' };
  const rendered = await renderWithPages(1, { role: 'examiner', params: { ...params, candidate } });

  expect((await handIn(rendered)).fields.memberId).toBe(candidate.id);
});

it('names the limit when a 21st page is picked', async () => {
  await renderWithPages(21);

  expect(screen.getByText("There's room for 20 pages, so no more were added.")).toBeOnTheScreen();
});

it('restores the collected pages after a restart', async () => {
  const { device, fakeApi } = await renderWithPages(2);
  await waitFor(() => expect(device.files.writeText).toHaveBeenCalled());
  await screen.unmountAsync();

  await renderScreen(AnswerSheetUploadScreen, { params, device, fakeApi });

  expect(await screen.findByText('Hand in 2 pages')).toBeOnTheScreen();
});

it('offers the settings when the camera is denied', async () => {
  const { device } = await renderScreen(AnswerSheetUploadScreen, { params });
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  await pressButton('Camera');
  await pressButton('Settings');

  expect(device.openSettings).toHaveBeenCalled();
});

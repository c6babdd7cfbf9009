import { File, Paths } from 'expo-file-system';
import { NavigationBar } from 'expo-navigation-bar';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createNativeDeviceServices } from './createNativeDeviceServices';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const device = createNativeDeviceServices('https://api.test/');

afterEach(() => jest.restoreAllMocks());

it('removes a trailing slash from the API address', () => {
  expect(device.api.baseUrl).toBe('https://api.test');
});

it('stores a token for this device only', async () => {
  await device.tokenStorage.set('key', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

it('hides the navigation bar on Android only', () => {
  device.setFullScreen(true);

  expect(NavigationBar.setHidden).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('shares a printed PDF under its file name', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await device.sharePdf({ html: '<p>Result</p>', fileName: 'Midterm.pdf' });

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Midterm\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('shares a copy of a stored file, which stays available offline', async () => {
  await device.files.writeText('papers/shared.pdf', 'paper');
  const { uri } = new File(Paths.document, 'papers/shared.pdf');

  await device.shareFile({ uri, name: 'Paper.pdf', type: 'application/pdf' });

  expect(await device.files.readText('papers/shared.pdf')).toBe('paper');
});

it('removes the previous export, which the next user of the phone must not find', async () => {
  await device.shareText({ text: 'keys', name: 'questions.csv', type: 'text/csv' });

  await device.shareText({ text: 'names', name: 'roster.csv', type: 'text/csv' });

  expect(new File(Paths.cache, 'exports/questions.csv').exists).toBe(false);
});

describe('the file cache', () => {
  it("keeps an imported file after the picker's copy is deleted", async () => {
    const pickedFile = new File(Paths.cache, 'picked.txt');
    pickedFile.create();
    pickedFile.write('page');

    await device.files.importFile(pickedFile.uri, 'uploads/0');
    await device.files.removeTemporaryFile(pickedFile.uri);

    expect(await device.files.readText('uploads/0')).toBe('page');
  });

  it('deletes the part of a download that was interrupted', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, partialFile) => {
      partialFile.create();
      throw new Error('connection lost');
    });

    await expect(device.files.download('https://api.test/paper.pdf', 'papers/new.pdf')).rejects.toThrow();

    expect(download.mock.lastCall?.[1].exists).toBe(false);
  });

  it('replaces the text of a file in a new directory', async () => {
    await device.files.writeText('lessons/a/lesson.json', 'first');
    await device.files.writeText('lessons/a/lesson.json', 'second');

    expect(await device.files.readText('lessons/a/lesson.json')).toBe('second');
  });

  it('keeps the previous file when a download fails', async () => {
    await device.files.writeText('papers/paper.pdf', 'previous');
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('connection lost'));

    await expect(device.files.download('https://api.test/paper.pdf', 'papers/paper.pdf')).rejects.toThrow();

    expect(await device.files.readText('papers/paper.pdf')).toBe('previous');
  });

  it('removes a directory with its files', async () => {
    await device.files.writeText('lessons/b/lesson.json', 'text');

    await device.files.remove('lessons/b');

    expect(await device.files.getUri('lessons/b/lesson.json')).toBeNull();
  });
});

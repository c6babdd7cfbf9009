import { getDocumentAsync } from 'expo-document-picker';

import { pickImportFile } from './pickImportFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('gives a file of unknown type the media type that Android requires of an upload', async () => {
  const asset = { uri: 'file:///quiz.gift', name: 'quiz.gift', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickImportFile()).toMatchObject({ file: { type: 'application/octet-stream' } });
});

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickImportFile()).toBeNull();
});

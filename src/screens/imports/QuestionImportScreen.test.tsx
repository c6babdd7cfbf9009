import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import {
  buildAmbiguousLayout,
  buildImportItem,
  buildQuestionImport,
} from '../../../dev/fakeApi/rows/imports';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { QuestionImportScreen } from './QuestionImportScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PASTED_TEXT = 'What is the capital of Peru?\nA. Quito\nB. Lima\nAnswer: B';

const renderImport = () => renderScreen(QuestionImportScreen, { role: 'author' });

async function chooseFile(size = 100): Promise<void> {
  const asset = {
    uri: 'file:///cache/bank.csv',
    name: 'bank.csv',
    mimeType: 'text/csv',
    size,
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await pressButton('Choose a file');
}

async function pasteText(): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: 'Paste text' }));
  fireEvent.changeText(screen.getByLabelText('Questions'), PASTED_TEXT);
  await pressButton('Preview');
}

async function openAmbiguousFile() {
  const { fakeApi } = await renderImport();
  const questionImport = buildQuestionImport({
    isColumnMappingRequired: true,
    layout: buildAmbiguousLayout(),
  });
  fakeApi.setResponse('createQuestionImport', questionImport);
  await chooseFile();
  await screen.findByText('How is the correct answer given?');
  fakeApi.clearResponse('createQuestionImport');
  return fakeApi;
}

it('uploads the picked file by its URI', async () => {
  const { fakeApi } = await renderImport();

  await chooseFile();

  await screen.findByText('Check and import');
  expect(fakeApi.getRequests('createQuestionImport')).toMatchObject([
    { body: { files: { file: [{ uri: 'file:///cache/bank.csv', name: 'bank.csv', type: 'text/csv' }] } } },
  ]);
});

it('refuses a file over 25 MB without uploading it', async () => {
  const { fakeApi } = await renderImport();

  await chooseFile(26 * 1024 * 1024);

  expect(await screen.findByText(/larger than 25 MB/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('createQuestionImport')).toEqual([]);
});

it('names the row at which a file could not be read', async () => {
  const { fakeApi } = await renderImport();
  fakeApi.setError('createQuestionImport', {
    status: 400,
    code: 'import_quote_invalid',
    fields: { line: '7' },
  });

  await chooseFile();

  expect(await screen.findByText(/row 7: A quotation mark isn't closed/)).toBeOnTheScreen();
});

it('says how many questions the import added', async () => {
  await renderImport();
  await pasteText();

  await pressButton('Import 1 question');

  expect(await screen.findByText('1 question added')).toBeOnTheScreen();
});

it('keeps the preview when the import fails', async () => {
  const { fakeApi } = await renderImport();
  await pasteText();
  await screen.findByText('Lima');
  fakeApi.setOffline(true);

  await pressButton('Import 1 question');

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  expect(screen.getByText('Lima')).toBeOnTheScreen();
});

it("returns to the pasted text on the system's back action", async () => {
  const { navigation } = await renderImport();
  await pasteText();
  await screen.findByText('Lima');

  act(() => navigation.goBack());

  expect(await screen.findByLabelText('Questions')).toHaveDisplayValue(PASTED_TEXT);
});

it('lists a skipped question with its line and reason', async () => {
  const { fakeApi } = await renderImport();
  const reason = { code: 'unsupportedType', detail: 'essay' } as const;
  const item = buildImportItem({ line: 12, status: 'skipped', question: null, reason });
  fakeApi.setResponse('createQuestionImport', buildQuestionImport({ questionCount: 0, skippedCount: 1 }));
  fakeApi.setResponse('listQuestionImportItems', { items: [item], nextCursor: null });

  await chooseFile();

  expect(await screen.findByText('Line 12')).toBeOnTheScreen();
  expect(screen.getByText(/question type: essay/)).toBeOnTheScreen();
});

it('does not continue while an ambiguous key is unanswered', async () => {
  const fakeApi = await openAmbiguousFile();

  await pressButton('Continue');

  expect(screen.getByText('Choose how the correct answer is given')).toBeOnTheScreen();
  expect(fakeApi.getRequests('createQuestionImport')).toHaveLength(1);
});

it("sends the author's convention and columns", async () => {
  const fakeApi = await openAmbiguousFile();
  fireEvent.press(screen.getByRole('radio', { name: /0 is the first option/ }));
  await pressButton(/Notes/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Explanation' }));

  await pressButton('Continue');

  await screen.findByText('Check and import');
  expect(JSON.parse(fakeApi.getRequests('createQuestionImport')[1].body.fields.columnMapping)).toMatchObject({
    keyConvention: 'zeroBased',
    columnRoles: ['stem', 'option', 'option', 'key', 'explanation'],
  });
});

it('shares the template', async () => {
  const { device } = await renderImport();

  await pressButton(/spreadsheet template/);

  await waitFor(() =>
    expect(device.shareText).toHaveBeenCalledWith(expect.objectContaining({ name: 'question-template.csv' })),
  );
});

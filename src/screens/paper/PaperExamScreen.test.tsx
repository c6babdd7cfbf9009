import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildCandidatePaper, buildSheet } from '../../../dev/fakeApi/rows/paper';
import { renderScreen } from '../../../test/render';
import type { CandidatePaper } from '../../lib/papersApi';
import { PaperExamScreen } from './PaperExamScreen';

async function renderPaper(overrides: Partial<CandidatePaper> = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getMyPaper', buildCandidatePaper(overrides));
  const rendered = await renderScreen(PaperExamScreen, { fakeApi, params: { examId: 'paper-exam' } });
  await screen.findByText('Algebra paper 2');
  return rendered;
}

it('says when a withheld paper opens', async () => {
  await renderPaper({ availability: 'upcoming', canUpload: false, pages: [], originalUrl: null });

  expect(screen.getByText('The question paper appears here when the exam opens.')).toBeOnTheScreen();
});

it('offers no replacement once correction has started', async () => {
  await renderPaper({ canUpload: false, sheet: buildSheet({ state: 'inCorrection' }) });

  expect(screen.queryByText('Replace sheet')).toBeNull();
});

describe('a refused upload', () => {
  async function renderRefusal(code: string, overrides: Partial<CandidatePaper> = {}) {
    const { fakeApi, services } = await renderPaper(overrides);
    fakeApi.setError('uploadAnswerSheet', { status: 400, code });
    const handIn = { id: 'upload-1', examId: 'paper-exam', memberId: 'signed-in-member' };
    await act(() =>
      services.paper.sheetUploads.enqueue({
        id: 'paper-exam/signed-in-member',
        payload: { handIn, draftDirectory: 'draft' },
      }),
    );
    await screen.findByText("The upload wasn't accepted");
  }

  it('names its cause', async () => {
    await renderRefusal('pdf_encrypted');

    expect(screen.getByText(/This PDF is protected by a password/)).toBeOnTheScreen();
  });

  it('leaves the sheet that the server has within reach', async () => {
    await renderRefusal('sheet_locked', { canUpload: false, sheet: buildSheet({ state: 'inCorrection' }) });

    expect(screen.getByText('See my sheet')).toBeOnTheScreen();
  });
});

it("shares the original PDF under the exam's title", async () => {
  const { device } = await renderPaper();

  fireEvent.press(screen.getByText('Save or print the PDF'));

  await waitFor(() =>
    expect(device.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Algebra paper 2.pdf' })),
  );
});

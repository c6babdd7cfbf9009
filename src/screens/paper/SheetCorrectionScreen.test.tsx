import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildSheetCorrection } from '../../../dev/fakeApi/rows/paper';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { MAX_ANNOTATION_COUNT } from '../../lib/paper/correctionEdits';
import type { SheetCorrection } from '../../lib/sheetsApi';
import { SheetCorrectionScreen } from './SheetCorrectionScreen';

const options = { role: 'examiner', params: { sheetId: 'sheet-1' } } as const;
const FULL_MARKS = [
  { label: '1', score: 4 },
  { label: '2', score: 6 },
];
const MARKED = { correction: { marks: FULL_MARKS, comment: '', pageMarkups: [] } };

/** The page is laid out 100 wide and 140 high, at the top left corner. */
async function renderSheet(overrides: Partial<SheetCorrection> = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('claimAnswerSheet', ({ path }) => buildSheetCorrection({ id: path.id, ...overrides }));
  const rendered = await renderScreen(SheetCorrectionScreen, { ...options, fakeApi });
  fireEvent(await screen.findByLabelText(/^Page 1 of 2/), 'layout', {
    nativeEvent: { layout: { width: 100, height: 208 } },
  });
  return rendered;
}

async function pressByLabel(label: string) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

async function tapPage(x: number, y: number) {
  await act(async () => fireGestureHandler(getByGestureTestId('page-tap'), [{ x, y }]));
}

async function saveMarks({ fakeApi }) {
  await pressByLabel('Save and open next');
  await waitFor(() => expect(fakeApi.getRequests('claimNextAnswerSheet')).toHaveLength(1));
  return fakeApi.getRequests('saveSheetMarks')[0].body;
}

describe('annotating', () => {
  it('stores a tick as a fraction of the page', async () => {
    const rendered = await renderSheet(MARKED);

    await tapPage(25, 70);

    expect((await saveMarks(rendered)).pageMarkups).toEqual([
      { quarterTurns: 0, annotations: [{ kind: 'tick', x: 0.25, y: 0.5 }] },
    ]);
  });

  it('stores a tick on a rotated page in the coordinates of the original', async () => {
    const rendered = await renderSheet(MARKED);

    await pressByLabel('Rotate the page');
    await tapPage(25, 70);

    expect((await saveMarks(rendered)).pageMarkups).toEqual([
      { quarterTurns: 1, annotations: [{ kind: 'tick', x: 0.5, y: 0.75 }] },
    ]);
  });

  it('stores a tick on a zoomed page in the coordinates of the original', async () => {
    const rendered = await renderSheet(MARKED);
    const focus = { focalX: 0, focalY: 0 };

    await act(async () =>
      fireGestureHandler(getByGestureTestId('page-pinch'), [
        { state: State.BEGAN, scale: 1, ...focus },
        { state: State.ACTIVE, scale: 1, ...focus },
        { scale: 2, ...focus },
        { state: State.END, scale: 2, ...focus },
      ]),
    );
    await tapPage(50, 70);

    expect((await saveMarks(rendered)).pageMarkups[0].annotations).toEqual([
      { kind: 'tick', x: 0.25, y: 0.25 },
    ]);
  });

  it('draws a pen stroke', async () => {
    await renderSheet();
    await pressByLabel('Pen');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('page-draw'), [
        { state: State.BEGAN, x: 10, y: 10 },
        { state: State.ACTIVE, x: 20, y: 10 },
        { x: 60, y: 14 },
        { state: State.END },
      ]),
    );

    expect(screen.getByLabelText('Page 1 of 2, 1 pen stroke')).toBeOnTheScreen();
  });

  it('names the limit when a page is full', async () => {
    const annotations = Array(MAX_ANNOTATION_COUNT).fill({ kind: 'tick', x: 0.9, y: 0.9 });
    await renderSheet({
      correction: { marks: [], comment: '', pageMarkups: [{ quarterTurns: 0, annotations }] },
    });

    await tapPage(25, 70);

    expect(await screen.findByText(/^A page holds up to 500/)).toBeOnTheScreen();
  });

  it('returns to the page of the annotation that undo removes', async () => {
    await renderSheet();
    await tapPage(25, 70);
    await pressByLabel('Next page');

    await pressByLabel('Undo');

    expect(screen.getByLabelText('Page 1 of 2')).toBeOnTheScreen();
  });
});

describe('marking', () => {
  it('moves to the next question and keeps a running total', async () => {
    await renderSheet();

    await pressByLabel('Question 1: give 4 marks');
    await pressByLabel('Increase Question 2');

    expect(screen.getByText('4.5 / 10')).toBeOnTheScreen();
  });

  it('asks before saving with an unmarked question', async () => {
    await renderSheet();
    await pressByLabel('Question 1: give 4 marks');

    await pressByLabel('Save and open next');

    expect(await screen.findByText('1 question has no mark')).toBeOnTheScreen();
  });

  it('opens the next sheet after saving', async () => {
    const rendered = await renderSheet(MARKED);
    rendered.fakeApi.setResponse('claimNextAnswerSheet', { sheetId: 'sheet-2' });

    await saveMarks(rendered);

    await waitFor(() =>
      expect(rendered.navigation.getCurrentRoute()?.params).toEqual({ sheetId: 'sheet-2' }),
    );
  });

  it('repeats the request ID when a failed save is tried again', async () => {
    const { fakeApi } = await renderSheet(MARKED);
    fakeApi.setError('saveSheetMarks', { status: 500, code: 'internal_error' });
    await pressByLabel('Save and open next');
    await screen.findByText(/The server had a problem/);

    await pressByLabel('Save and open next');

    await waitFor(() => expect(fakeApi.getRequests('saveSheetMarks')).toHaveLength(2));
    const [first, second] = fakeApi.getRequests('saveSheetMarks');
    expect(second.body.id).toBe(first.body.id);
  });

  it('restores marks that had not reached the server before a restart', async () => {
    const { fakeApi, device } = await renderSheet();
    fakeApi.setError('saveCorrectionDraft', { status: 503, code: 'unavailable' });
    await pressByLabel('Question 1: give 4 marks');
    await screen.unmountAsync();

    await renderScreen(SheetCorrectionScreen, { ...options, fakeApi, device });

    expect(await screen.findByText('4 / 10')).toBeOnTheScreen();
  });

  it('shows the draft status of marks with no scan', async () => {
    const fakeApi = createFakeApi();
    fakeApi.setResponse('claimAnswerSheet', buildSheetCorrection({ pageCount: 0, pages: [] }));
    const { services } = await renderScreen(SheetCorrectionScreen, { ...options, fakeApi });
    await pressButton('Increase Question 1');

    await act(async () => services.paper.correctionDrafts.retryNow());

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  });

  it('names the cause of a refused draft', async () => {
    const { fakeApi, services } = await renderSheet();
    fakeApi.setError('saveCorrectionDraft', { status: 409, code: 'sheet_replaced' });
    await pressByLabel('Question 1: give 4 marks');

    await act(async () => services.paper.correctionDrafts.retryNow());

    expect(await screen.findByText('This sheet was replaced after you opened it.')).toBeOnTheScreen();
  });

  it('sends an amendment with its reason and the version that was opened', async () => {
    const { fakeApi } = await renderSheet({ ...MARKED, state: 'corrected', claim: null, version: 2 });
    await pressByLabel('Decrease Question 1');
    await pressByLabel('Save amendment');

    await act(async () => fireEvent.changeText(screen.getByLabelText('Reason'), 'Recount'));
    await pressByLabel('Amend result');

    await waitFor(() =>
      expect(fakeApi.getRequests('saveSheetMarks')).toMatchObject([
        { body: { reason: 'Recount', version: 2 } },
      ]),
    );
  });
});

describe('the claim', () => {
  it('shows a second examiner who has the sheet, with nothing to change', async () => {
    await renderSheet({
      claim: { memberId: 'colleague', displayName: 'Marta Kowalski', claimedAt: '2020-01-01T00:00:00Z' },
    });

    expect(screen.getByText('Marta Kowalski is correcting this sheet')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Tick|give|Save/)).toBeNull();
  });

  it('is released when the examiner leaves an untouched sheet', async () => {
    const { fakeApi } = await renderSheet();

    await pressByLabel('Back');

    await waitFor(() => expect(fakeApi.getRequests('releaseAnswerSheet')).toHaveLength(1));
  });

  it('is not released while its draft cannot be saved', async () => {
    const { fakeApi } = await renderSheet();
    fakeApi.setError('saveCorrectionDraft', { status: 500, code: 'internal_error' });
    await pressByLabel('Question 1: give 4 marks');

    await pressByLabel('More actions');
    fireEvent.press(await screen.findByText('Release the sheet'));
    fireEvent.press(await screen.findByText('Release'));

    await screen.findByText(/The server had a problem/);
    expect(fakeApi.getRequests('releaseAnswerSheet')).toEqual([]);
  });

  it('is kept when the examiner leaves a partly marked sheet', async () => {
    const { fakeApi } = await renderSheet();
    await pressByLabel('Question 1: give 4 marks');

    await pressByLabel('Back');

    expect(fakeApi.getRequests('releaseAnswerSheet')).toEqual([]);
  });
});

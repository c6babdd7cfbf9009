import {
  saveCorrectionDraft,
  uploadAnswerSheet,
  type CorrectionDraft,
  type SheetHandIn,
} from '../lib/sheetsApi';
import { createSavedPapers } from '../sync/savedPapers';
import type { UploadQueue } from '../sync/uploadQueue';
import type { CoreServices } from './createCoreServices';
import { registerUploadQueue } from './registerUploadQueue';

const AUTOSAVE_DELAY_MS = 1000;

type SheetUpload = { handIn: SheetHandIn; draftDirectory: string };

export type PaperServices = {
  sheetUploads: UploadQueue<SheetUpload>;
  /** Keyed by sheet ID, so that only the latest draft of a sheet is sent. */
  correctionDrafts: UploadQueue<CorrectionDraft>;
};

export function createPaperServices(core: CoreServices): PaperServices {
  const { device, queryClient } = core;
  core.registerMemberData({
    clearCachedContent: (memberId) => createSavedPapers(device.files, memberId).clear(),
  });

  return {
    sheetUploads: registerUploadQueue<SheetUpload>(core, {
      name: 'answerSheets',
      keepsRefusedUploads: true,
      send: (apiClient, { payload, files }, transfer) =>
        uploadAnswerSheet(apiClient, payload.handIn, files, transfer),
      async onDelivered({ payload }) {
        await device.files.remove(payload.draftDirectory);
        const queryKeys = [['papers'], ['myExams'], ['results'], ['pageDraft', payload.draftDirectory]];
        // Awaited, so that the receipt is on screen by the time the upload's progress disappears.
        await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
      },
    }),
    correctionDrafts: registerUploadQueue<CorrectionDraft>(core, {
      name: 'correctionDrafts',
      keepsRefusedUploads: true,
      deliveryDelayMs: AUTOSAVE_DELAY_MS,
      send: (apiClient, { id, payload }) => saveCorrectionDraft(apiClient, id, payload),
    }),
  };
}

import { sendProctorEvent, type ProctorEvent } from '../lib/proctorEventsApi';
import type { UploadQueue } from '../sync/uploadQueue';
import type { CoreServices } from './createCoreServices';
import { registerUploadQueue } from './registerUploadQueue';

export type ProctorServices = { uploadQueue: UploadQueue<ProctorEvent> };

export function createProctorServices(core: CoreServices): ProctorServices {
  return {
    uploadQueue: registerUploadQueue<ProctorEvent>(core, {
      name: 'proctorEvents',
      keepsRefusedUploads: false,
      send: (apiClient, { payload, files }, { signal }) =>
        sendProctorEvent(apiClient, payload, files, signal),
    }),
  };
}

import type { DeviceServices } from '../../src/device/types';
import { sanitizeFileName } from '../../src/utils/fileNames';
import { fetchBlob } from './blobs';

export const PRINT_FRAME_ID = 'print-frame';

function downloadBlob(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = sanitizeFileName(name);
  link.click();
}

/** The browser's print dialog and downloads stand in for the share sheet. */
export const previewSharing: Pick<DeviceServices, 'sharePdf' | 'shareFile' | 'shareText'> = {
  async sharePdf({ html, fileName }) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      title: fileName,
      srcdoc: html,
    });
    frame.style.display = 'none';
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  shareFile: async ({ uri, name }) => downloadBlob(await fetchBlob(uri), name),
  shareText: async ({ text, name, type }) => downloadBlob(new Blob([text], { type }), name),
};

import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from '../utils/fileNames';
import type { DeviceServices } from './types';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS ignores the CSS @page margin that Android uses.
const IOS_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The share sheet shows the file's name on disk. The previous export is removed, because phones are shared. */
function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, sanitizeFileName(name));
}

export const nativeSharing: Pick<DeviceServices, 'sharePdf' | 'shareFile' | 'shareText'> = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS_POINTS });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareFile({ uri, name, type }) {
    const file = prepareExportFile(name);
    await new File(uri).copy(file);
    await shareAsync(file.uri, { mimeType: type });
  },
  async shareText({ text, name, type }) {
    const file = prepareExportFile(name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: type });
  },
};

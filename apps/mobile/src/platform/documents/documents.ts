import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Documents, ExportedFile } from '../../ports/documents';
import { emptyExportsFolder } from '../storage/cached-files';
import { readReportFonts } from './report-fonts';

const APPLE_TYPES: Record<ExportedFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'application/zip': 'public.zip-archive',
  'text/csv': 'public.comma-separated-values-text',
};

export const documents: Documents = {
  delivery: 'share',

  async deliver({ name, mimeType, content }) {
    const file = new File(emptyExportsFolder(), name);
    file.create();
    for (const piece of [content].flat()) file.write(piece, { append: true });
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name });
  },

  shareText: (message) => Share.share({ message }).then(() => 'offered'),
  async pick() {
    const { result: file } = await File.pickFileAsync({});
    return file && { sizeBytes: file.size, read: () => file.bytes() };
  },

  loadReportFonts: () =>
    readReportFonts(async (asset) => {
      const { localUri, uri } = await asset.downloadAsync();
      return new File(localUri ?? uri).bytes();
    }),
};

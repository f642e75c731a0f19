import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** The system share sheet, and the temporary files that it is given. */
export interface SharingService {
  shareLink(url: string): Promise<void>;
  /** Returns the URI of a file in the app's private cache. */
  downloadFile(request: DownloadRequest): Promise<string>;
  shareZip(fileUri: string): Promise<void>;
  deleteDownloads(): void;
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export const sharingService: SharingService = {
  async shareLink(url) {
    // Android ignores the `url` field.
    await Share.share({ message: url });
  },

  async downloadFile({ url, headers, fileName }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers, idempotent: true });
    return file.uri;
  },

  // The file is not deleted here, because an Android app may read it after the share sheet has closed.
  shareZip: (fileUri) => shareAsync(fileUri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),

  deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};

import type { SharingService } from '@/services/sharingService';

import { showSystemDialog } from '../system/SystemDialog';

const fileNamesByUri = new Map<string, string>();

/** A browser has no share sheet, so a link appears in a dialog and a ZIP goes to the downloads directory. */
export const fakeSharingService: SharingService = {
  async shareLink(url) {
    const shouldOpen = await showSystemDialog({
      title: 'Share link',
      message: url,
      choices: [
        { label: 'Open as the recipient', result: true },
        { label: 'Done', result: false },
      ],
    });
    if (shouldOpen) window.open(url, '_blank', 'noopener');
  },

  async downloadFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download of ${fileName} returned status ${response.status}`);
    const fileUri = URL.createObjectURL(await response.blob());
    fileNamesByUri.set(fileUri, fileName);
    return fileUri;
  },

  async shareZip(fileUri) {
    Object.assign(document.createElement('a'), { href: fileUri, download: fileNamesByUri.get(fileUri) }).click();
  },

  deleteDownloads() {
    for (const fileUri of fileNamesByUri.keys()) URL.revokeObjectURL(fileUri);
    fileNamesByUri.clear();
  },
};

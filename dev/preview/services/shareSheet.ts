import type { ShareSheet } from '../../../src/services/device';
import { reportToFrame } from '../simulation';

export const shareSheet: ShareSheet = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    await reportToFrame(
      `A phone would open its share sheet. The link was copied instead: ${url}`,
    );
  },
  async shareDownload({ url, fileName }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(await (await fetch(url)).blob());
    anchor.download = fileName;
    anchor.click();
  },
};

import type {
  FilePicker,
  LocalFile,
  PickResult,
  PickSource,
} from '../../../src/services/device';
import { ACCESS_DENIED_KEY, isSimulated } from '../simulation';

export async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

function openFileDialog(source: PickSource): Promise<PickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = source === 'document' ? '' : 'image/*';
  return new Promise(resolve => {
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const [file] = input.files as FileList;
      resolve({
        status: 'picked',
        file: {
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        },
      });
    };
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickFile(source) {
    const isDenied = source !== 'document' && isSimulated(ACCESS_DENIED_KEY);
    return isDenied ? { status: 'denied' } : openFileDialog(source);
  },
  async readHeader(file, byteCount) {
    const header = (await readBlob(file)).slice(0, byteCount);
    return new Uint8Array(await header.arrayBuffer());
  },
  async computeSha256(file) {
    const bytes = await (await readBlob(file)).arrayBuffer();
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
  deleteCopy: file => Promise.resolve(URL.revokeObjectURL(file.uri)),
};

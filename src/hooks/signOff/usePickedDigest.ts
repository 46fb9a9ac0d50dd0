import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { FilePicker } from '../../services/device';
import { logError } from '../../utils/logError';

export interface PickedDigest {
  name: string | null;
  sha256: string;
}

async function pickAndHashFile(
  filePicker: FilePicker,
): Promise<PickedDigest | null> {
  const result = await filePicker.pickFile('document');
  if (result.status !== 'picked') {
    return null;
  }
  try {
    const sha256 = await filePicker.computeSha256(result.file);
    return { name: result.file.name, sha256 };
  } finally {
    filePicker.deleteCopy(result.file).catch(logError);
  }
}

/** Each pick clears the previous digest, so a verdict is never shown for the wrong file. */
export function usePickedDigest(): UseMutationResult<
  PickedDigest | null,
  Error,
  void
> {
  const { filePicker } = useServices();
  return useMutation({ mutationFn: () => pickAndHashFile(filePicker) });
}

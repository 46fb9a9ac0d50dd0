import type { ParsedInput } from '../../../core/operations';
import type { Download } from '../../../core/operations/signOff';
import type { Version } from '../../../core/records/proofs';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { readReadyVersion } from './exportContent';
import { formatDownloadName } from './formatDownloadName';

const EXTENSION_PATTERN = /\.(jpe?g|png|webp|tiff?|ai|pdf|docx|xlsx|pptx)$/i;

/** A picker may supply a name without an extension, which other programs need. */
function formatOriginalName({ originalName, kind }: Version): string {
  const extension = EXTENSION_PATTERN.exec(originalName)?.[0] ?? `.${kind}`;
  return formatDownloadName(
    originalName.replace(EXTENSION_PATTERN, ''),
    extension,
  );
}

export async function getOriginal(
  { firestore, objectStore }: ApiServices,
  caller: OwnerCaller,
  { versionId }: ParsedInput<'getOriginal'>,
): Promise<Download> {
  const version = await readReadyVersion(firestore, caller, versionId);
  const fileName = formatOriginalName(version);
  const url = await objectStore.signDownload(version.originalKey, fileName);
  return { url, fileName, mime: version.mime };
}

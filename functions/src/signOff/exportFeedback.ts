import type { ParsedInput } from '../../../core/operations';
import type { Download } from '../../../core/operations/signOff';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { readExportContent, readReadyVersion } from './exportContent';
import { signExport } from './storedExports';

export async function exportFeedback(
  services: ApiServices,
  caller: OwnerCaller,
  { versionId, locale }: ParsedInput<'exportFeedback'>,
): Promise<Download> {
  const { firestore } = services;
  const version = await readReadyVersion(firestore, caller, versionId);
  const content = await readExportContent(firestore, caller, version, locale);
  return signExport(services, caller, { kind: 'feedback', content }, () =>
    services.runTask('storeFeedback', content),
  );
}

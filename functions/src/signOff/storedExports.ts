import { hash } from 'node:crypto';
import stringify from 'safe-stable-stringify';
import { MIME_TYPES } from '../../../core/fileKinds';
import type { Download } from '../../../core/operations/signOff';
import { consumeRenderBudget } from '../onDemand/consumeRenderBudget';
import { withTaskLease } from '../onDemand/withTaskLease';
import type { Caller } from '../operations/callers';
import type { BaseServices } from '../services';
import { getExportKey } from '../storage/objectKeys';
import { getTranslator } from '../translations';
import type { ExportContent } from './exportContent';
import { formatDownloadName } from './formatDownloadName';

export interface ExportIdentity {
  kind: 'certificate' | 'feedback';
  content: ExportContent;
}

/** Firestore does not guarantee the order of a document's fields, so keys are sorted. */
function getContentKey({ kind, content }: ExportIdentity): string {
  const digest = hash('sha256', stringify(content));
  return getExportKey(content.version, `${kind}-${digest}.pdf`);
}

/** Signs the stored export, after calling `runExportTask` if there is none yet. */
export async function signExport(
  services: BaseServices,
  caller: Caller,
  identity: ExportIdentity,
  runExportTask: () => Promise<void>,
): Promise<Download> {
  const { kind, content } = identity;
  const key = getContentKey(identity);
  if (!(await services.objectStore.findObject(key))) {
    await consumeRenderBudget(services, caller, content.pages.length);
    await runExportTask();
  }
  const label = getTranslator(content.locale, 'exports')(`fileLabel.${kind}`);
  const fileName = formatDownloadName(
    content.fileName,
    ` v${content.version.number} ${label}.pdf`,
  );
  const url = await services.objectStore.signDownload(key, fileName);
  return { url, fileName, mime: MIME_TYPES.pdf };
}

/** Calls `buildPdf` once, however many requests for the same content arrive together. */
export function storeExport(
  services: BaseServices,
  identity: ExportIdentity,
  buildPdf: () => Promise<Uint8Array>,
): Promise<void> {
  const { objectStore } = services;
  const key = getContentKey(identity);
  const { ownerId } = identity.content.version;
  return withTaskLease(services, { ownerId, keyParts: [key] }, async () => {
    if (!(await objectStore.findObject(key))) {
      await objectStore.putObject(key, await buildPdf(), MIME_TYPES.pdf);
    }
  });
}

import type { Firestore } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { ParsedInput } from '../../../core/operations';
import type { Download } from '../../../core/operations/signOff';
import type { Decision } from '../../../core/records/feedback';
import { getCollection, getRecords } from '../database/collections';
import type { Caller } from '../operations/callers';
import { findReviewer } from '../review/reviewers';
import type { ApiServices } from '../services';
import { readExportContent, readReadyVersion } from './exportContent';
import { signExport } from './storedExports';

async function canExportCertificate(
  firestore: Firestore,
  caller: Caller,
  decisions: Decision[],
): Promise<boolean> {
  if (caller.type === 'owner') {
    return decisions.length > 0;
  }
  const reviewer = await findReviewer(firestore, caller);
  return decisions.some(entry => entry.authorId === reviewer?.id);
}

export async function exportCertificate(
  services: ApiServices,
  caller: Caller,
  { versionId, locale }: ParsedInput<'exportCertificate'>,
): Promise<Download> {
  const { firestore } = services;
  const version = await readReadyVersion(firestore, caller, versionId);
  const decisions = getRecords(
    await getCollection(firestore, 'decisions')
      .where('versionId', '==', versionId)
      .get(),
  );
  if (!(await canExportCertificate(firestore, caller, decisions))) {
    throw new AppError(
      'no-decision',
      `Version ${versionId} has no decision for this ${caller.type}`,
    );
  }
  const content = {
    ...(await readExportContent(firestore, caller, version, locale)),
    decisions,
  };
  return signExport(services, caller, { kind: 'certificate', content }, () =>
    services.runTask('storeCertificate', content),
  );
}

import type { Firestore } from 'firebase-admin/firestore';
import type { Locale } from '../../../core/i18n/locales';
import type { Decision } from '../../../core/records/feedback';
import type { Version } from '../../../core/records/proofs';
import type { ReviewPage } from '../../../core/records/review';
import { buildThreads, type Thread } from '../../../core/threads/threads';
import { getCollection } from '../database/collections';
import { requireFile, requireReadyVersion } from '../operations/access';
import type { Caller } from '../operations/callers';
import { readVersionContent } from '../review/readVersionContent';

/** Everything that an export prints, so that equal content means an equal PDF. */
export interface ExportContent {
  locale: Locale;
  fileName: string;
  latestVersionNo: number;
  version: Version;
  pages: ReviewPage[];
  threads: Thread[];
}

export interface CertificateContent extends ExportContent {
  decisions: Decision[];
}

export async function readReadyVersion(
  firestore: Firestore,
  caller: Caller,
  versionId: string,
): Promise<Version> {
  return requireReadyVersion(
    caller,
    await getCollection(firestore, 'versions').doc(versionId).get(),
  );
}

export async function readExportContent(
  firestore: Firestore,
  caller: Caller,
  version: Version,
  locale: Locale,
): Promise<ExportContent> {
  const [fileSnapshot, { pages, comments, annotations }] = await Promise.all([
    getCollection(firestore, 'files').doc(version.fileId).get(),
    readVersionContent(firestore, version.id),
  ]);
  const file = requireFile(caller, fileSnapshot);
  return {
    locale,
    fileName: file.name,
    latestVersionNo: file.latestVersionNo,
    version,
    pages,
    threads: buildThreads(comments, annotations),
  };
}

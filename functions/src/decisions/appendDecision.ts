import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { summarizeDecisions } from '../../../core/decisions';
import { formatDecisionStatement } from '../../../core/decisionStatement';
import { AppError } from '../../../core/errors';
import type { Authorship } from '../../../core/records/base';
import type { Decision } from '../../../core/records/feedback';
import { getCollection, getRecords } from '../database/collections';
import { deriveId } from '../database/ids';
import { recordChange } from '../links/link';
import { recordActivity } from '../notifications/recordActivity';
import type { Caller } from '../operations/callers';
import { consumeWriteLimit } from '../review/consumeWriteLimit';
import {
  readVersionContext,
  requireLatestVersion,
  type VersionContext,
} from '../review/readVersionContext';
import type { BaseServices } from '../services';
import { getTranslator } from '../translations';

/** Simultaneous deciders conflict on the version; the SDK's default is 5 attempts. */
const MAX_TRANSACTION_ATTEMPTS = 12;

type DecisionSubject = Pick<Decision, 'subjectName' | 'setAsideDecisionId'>;

export interface DecisionRequest extends Pick<
  Decision,
  'versionId' | 'action' | 'locale' | 'openedPageIndexes'
> {
  clientId: string;
  author: Authorship;
  note: string;
  displayedStatement?: string;
  /** Runs inside the transaction, so it may validate against the current log. */
  resolveSubject: (log: Decision[]) => DecisionSubject;
}

export interface AppendedDecision {
  entry: Decision;
  earlierEntries: Decision[];
}

function requireDecidableDigest(context: VersionContext): string {
  requireLatestVersion(context);
  const { file, version } = context;
  if (file.status === 'processing' || version.sha256 === null) {
    throw new AppError(
      'version-processing',
      `File ${file.id} has a version in renderState processing`,
    );
  }
  return version.sha256;
}

// Neither query joins the transaction: its lock on the version already guards
// the log, and a range lock on the comments would block every commenter.

async function readLog(
  firestore: Firestore,
  versionId: string,
): Promise<Decision[]> {
  const snapshot = await getCollection(firestore, 'decisions')
    .where('versionId', '==', versionId)
    .get();
  return getRecords(snapshot);
}

async function readOpenThreadIds(
  firestore: Firestore,
  versionId: string,
): Promise<string[]> {
  const snapshot = await getCollection(firestore, 'comments')
    .where('versionId', '==', versionId)
    .where('resolved', '==', false)
    .get();
  return [...new Set(getRecords(snapshot).map(comment => comment.threadId))];
}

function resolveStatement(
  { file, version }: VersionContext,
  { action, locale, displayedStatement }: DecisionRequest,
  { subjectName }: DecisionSubject,
): string {
  const statement = formatDecisionStatement(getTranslator(locale, 'common'), {
    action,
    fileName: file.name,
    versionNo: version.number,
    subjectName,
  });
  if (displayedStatement !== undefined && displayedStatement !== statement) {
    throw new AppError(
      'statement-changed',
      `displayedStatement does not match the name of file ${file.id}`,
    );
  }
  return statement;
}

function writeEntry(
  firestore: Firestore,
  transaction: Transaction,
  context: VersionContext,
  { entry, earlierEntries }: AppendedDecision,
): void {
  const { file, version } = context;
  const summary = summarizeDecisions([...earlierEntries, entry]);
  transaction.create(
    getCollection(firestore, 'decisions').doc(entry.id),
    entry,
  );
  transaction.update(
    getCollection(firestore, 'versions').doc(version.id),
    summary,
  );
  transaction.update(getCollection(firestore, 'files').doc(file.id), {
    status: file.unfinishedVersionId ? file.status : summary.decision,
    updatedAt: entry.createdAt,
  });
  recordActivity(firestore, transaction, context, entry);
  recordChange(firestore, transaction, file, {
    versionIds: [version.id],
    decisionIds: [entry.id],
  });
}

export async function appendDecision(
  services: BaseServices,
  caller: Caller,
  request: DecisionRequest,
): Promise<AppendedDecision> {
  const { firestore, getCurrentTime } = services;
  const { versionId, author, action, locale } = request;
  // Only an identical request is a retry; a reused clientId must not hide a new verdict.
  const id = deriveId(
    'decision',
    author.authorId,
    versionId,
    request.clientId,
    action,
    request.note,
  );
  await consumeWriteLimit(services, caller, 'decision');

  async function appendEntry(
    transaction: Transaction,
  ): Promise<AppendedDecision> {
    const context = await readVersionContext(
      firestore,
      transaction,
      caller,
      versionId,
    );
    const [log, openThreadIds] = await Promise.all([
      readLog(firestore, versionId),
      readOpenThreadIds(firestore, versionId),
    ]);
    const existingEntry = log.find(entry => entry.id === id);
    if (existingEntry) {
      return {
        entry: existingEntry,
        earlierEntries: log.filter(
          entry => entry.sequence < existingEntry.sequence,
        ),
      };
    }

    const { file } = context;
    const sha256 = requireDecidableDigest(context);
    const subject = request.resolveSubject(log);
    const entry: Decision = {
      id,
      ownerId: file.ownerId,
      fileId: file.id,
      versionId,
      ...author,
      ...subject,
      sequence: log.length + 1,
      action,
      note: request.note || null,
      sha256,
      locale,
      statement: resolveStatement(context, request, subject),
      openedPageIndexes: request.openedPageIndexes,
      openThreadIds,
      createdAt: getCurrentTime(),
    };
    const appended = { entry, earlierEntries: log };
    writeEntry(firestore, transaction, context, appended);
    return appended;
  }

  return firestore.runTransaction(appendEntry, {
    maxAttempts: MAX_TRANSACTION_ATTEMPTS,
  });
}

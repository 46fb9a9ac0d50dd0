import { DAY_MS, MEGABYTE } from '../../../core/limits';
import type { User } from '../../../core/records/accounts';
import type {
  ActivityItem,
  Annotation,
  Comment,
  Decision,
} from '../../../core/records/feedback';
import { EMPTY_PRINT_FACTS } from '../../../core/records/printFacts';
import type {
  Page,
  ProofFile,
  Upload,
  Version,
} from '../../../core/records/proofs';
import { getSearchTerms } from '../../../core/search';

/** Operations accept only UUIDs as record ids. */
export function createTestId(sequence: number) {
  return `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`;
}

export function getVersionId(versionNumber: number) {
  return createTestId(100 + versionNumber);
}

export const OWNER_ID = createTestId(1);
export const FILE_ID = createTestId(2);
export const THREAD_ID = createTestId(3);
export const UPLOAD_ID = createTestId(4);
export const CREATED_AT = Date.UTC(2026, 2, 10, 12);

const versionRecordFields = {
  ownerId: OWNER_ID,
  fileId: FILE_ID,
  versionId: getVersionId(1),
};

const feedbackFields = {
  ...versionRecordFields,
  authorType: 'reviewer',
  authorId: createTestId(5),
  authorName: 'Reviewer A',
  createdAt: CREATED_AT,
} as const;

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: OWNER_ID,
    ownerId: OWNER_ID,
    email: 'owner@example.com',
    displayName: 'North Studio',
    locale: 'en',
    notificationsEnabled: true,
    activitySeenAt: 0,
    plan: 'free',
    planExpiresAt: overrides.plan === 'pro' ? Date.now() + DAY_MS : null,
    storageBytes: 0,
    activeFileCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildFile(overrides: Partial<ProofFile> = {}): ProofFile {
  const { name = 'Coffee box', latestVersionNo = 1 } = overrides;
  return {
    id: FILE_ID,
    ownerId: OWNER_ID,
    name,
    state: 'active',
    shareToken: 'a'.repeat(32),
    latestVersionNo,
    latestVersionId: latestVersionNo > 0 ? getVersionId(latestVersionNo) : null,
    unfinishedVersionId: null,
    status: 'pending',
    thumbnailKey: null,
    searchTerms: getSearchTerms(name),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildVersion(overrides: Partial<Version> = {}): Version {
  const { number = 1 } = overrides;
  return {
    id: getVersionId(number),
    ownerId: OWNER_ID,
    fileId: FILE_ID,
    number,
    uploadId: UPLOAD_ID,
    originalKey: `originals/${number}`,
    originalName: 'coffee-box.pdf',
    sha256: String(number).padStart(64, '0'),
    kind: 'pdf',
    mime: 'application/pdf',
    sizeBytes: 8 * MEGABYTE,
    convertedPdfKey: null,
    renderState: 'ready',
    failedAt: null,
    pageCount: 1,
    renderedPageCount: overrides.pageCount ?? 1,
    thumbnailKey: null,
    decision: 'pending',
    decidedBy: null,
    decidedByType: null,
    decidedAt: null,
    decisionNote: null,
    decisionCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPage(overrides: Partial<Page> = {}): Page {
  const {
    fileId = FILE_ID,
    versionId = getVersionId(1),
    index = 0,
  } = overrides;
  const keyPrefix = `accounts/test/files/${fileId}/versions/${versionId}/images`;
  return {
    ...versionRecordFields,
    id: `${versionId}-${index}`,
    index,
    imageKey: `${keyPrefix}/page-${index}.jpg`,
    thumbnailKey: `${keyPrefix}/thumbnail-${index}.jpg`,
    width: 1448,
    height: 2048,
    detailWidth: 1448,
    detailHeight: 2048,
    physicalSize: { widthPt: 595.28, heightPt: 841.89 },
    hasTransparency: false,
    printFacts: EMPTY_PRINT_FACTS,
    ...overrides,
  };
}

export function buildAnnotation(
  overrides: Partial<Annotation> = {},
): Annotation {
  return {
    ...feedbackFields,
    id: THREAD_ID,
    pageIndex: 0,
    color: '#ff453a',
    kind: 'box',
    geometry: { x: 0.1, y: 0.1, w: 0.3, h: 0.2 },
    ...overrides,
  } as Annotation;
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  const { id = THREAD_ID, threadId = id } = overrides;
  return {
    ...feedbackFields,
    id,
    threadId,
    isThreadRoot: id === threadId,
    annotationId: threadId,
    body: 'Logo too small',
    resolved: false,
    clientId: `client-${id}`,
    editedAt: null,
    ...overrides,
  };
}

export function buildDecision(overrides: Partial<Decision> = {}): Decision {
  const { sequence = 1 } = overrides;
  return {
    ...feedbackFields,
    id: createTestId(200 + sequence),
    sequence,
    action: 'approved',
    note: null,
    subjectName: null,
    setAsideDecisionId: null,
    sha256: '1'.padStart(64, '0'),
    statement: 'I approve version 1 of “Coffee box” as shown.',
    locale: 'en',
    openedPageIndexes: [0],
    openThreadIds: [],
    ...overrides,
  };
}

export function buildActivityItem(
  overrides: Partial<ActivityItem> = {},
): ActivityItem {
  return {
    ...feedbackFields,
    id: THREAD_ID,
    action: 'commented',
    fileName: 'Coffee box',
    versionNo: 1,
    threadId: THREAD_ID,
    subjectName: null,
    text: 'Logo too small',
    ...overrides,
  };
}

export function buildUpload(overrides: Partial<Upload> = {}): Upload {
  return {
    id: UPLOAD_ID,
    ownerId: OWNER_ID,
    state: 'completed',
    targetFileId: FILE_ID,
    targetVersionId: getVersionId(1),
    createsFile: true,
    fileName: 'Coffee box',
    originalName: 'coffee-box.pdf',
    sizeBytes: 8 * MEGABYTE,
    refusalCode: null,
    createdAt: CREATED_AT,
    expiresAt: CREATED_AT + DAY_MS,
    ...overrides,
  };
}

/** A file with ready versions and their pages, in the shape that `renderApp` takes. */
export function buildProof({ versionCount = 1, pageCount = 1 } = {}) {
  const versions = Array.from({ length: versionCount }, (_, index) =>
    buildVersion({ number: index + 1, pageCount }),
  );
  const pages = versions.flatMap(version =>
    Array.from({ length: pageCount }, (_, index) =>
      buildPage({ versionId: version.id, index }),
    ),
  );
  return {
    files: [buildFile({ latestVersionNo: versionCount })],
    versions,
    pages,
  };
}

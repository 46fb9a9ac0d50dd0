import type { RecordQuery } from '../services/backend';

export const FILES_PAGE_SIZE = 30;

/** The most values that a Firestore `in` filter accepts. */
export const MAX_IDS_PER_QUERY = 30;

/** `active` sorts before `archived`. */
export const FILE_LIST_QUERY: RecordQuery<'files'> = {
  collection: 'files',
  orderBy: [
    ['state', 'asc'],
    ['updatedAt', 'desc'],
  ],
  limit: FILES_PAGE_SIZE,
};

export function getFileSearchQuery(term: string): RecordQuery<'files'> {
  return {
    collection: 'files',
    filters: [['searchTerms', 'array-contains', term]],
    orderBy: [
      ['state', 'asc'],
      ['updatedAt', 'desc'],
    ],
    limit: FILES_PAGE_SIZE,
  };
}

export function getFileQuery(fileId: string): RecordQuery<'files'> {
  return { collection: 'files', filters: [['id', '==', fileId]] };
}

export function getFilesByIdQuery(fileIds: string[]): RecordQuery<'files'> {
  return { collection: 'files', filters: [['id', 'in', fileIds]] };
}

import type { RecordQuery } from '../services/backend';

export function getVersionsQuery(fileId: string): RecordQuery<'versions'> {
  return {
    collection: 'versions',
    filters: [['fileId', '==', fileId]],
    orderBy: [['number', 'asc']],
  };
}

export function getVersionQuery(versionId: string): RecordQuery<'versions'> {
  return { collection: 'versions', filters: [['id', '==', versionId]] };
}

export function getPagesQuery(versionId: string): RecordQuery<'pages'> {
  return {
    collection: 'pages',
    filters: [['versionId', '==', versionId]],
    orderBy: [['index', 'asc']],
  };
}

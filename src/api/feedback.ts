import type { RecordQuery } from '../services/backend';

export function getCommentsQuery(versionId: string): RecordQuery<'comments'> {
  return { collection: 'comments', filters: [['versionId', '==', versionId]] };
}

export function getAnnotationsQuery(
  versionId: string,
): RecordQuery<'annotations'> {
  return {
    collection: 'annotations',
    filters: [['versionId', '==', versionId]],
  };
}

export function getDecisionsQuery(versionId: string): RecordQuery<'decisions'> {
  return { collection: 'decisions', filters: [['versionId', '==', versionId]] };
}

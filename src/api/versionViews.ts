import type { RecordQuery } from '../services/backend';

export function getVersionViewsQuery(
  versionId: string,
): RecordQuery<'versionViews'> {
  return {
    collection: 'versionViews',
    filters: [['versionId', '==', versionId]],
  };
}

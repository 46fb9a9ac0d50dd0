import type { RecordQuery } from '../services/backend';

export function getFileQuery(fileId: string): RecordQuery<'files'> {
  return { collection: 'files', filters: [['id', '==', fileId]] };
}

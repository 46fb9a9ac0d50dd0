import type { RecordQuery } from '../services/backend';

export const REFUSED_UPLOADS_QUERY: RecordQuery<'uploads'> = {
  collection: 'uploads',
  filters: [['state', '==', 'refused']],
};

export function getUploadQuery(uploadId: string): RecordQuery<'uploads'> {
  return { collection: 'uploads', filters: [['id', '==', uploadId]] };
}

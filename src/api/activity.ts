import type { RecordQuery } from '../services/backend';

export const ACTIVITY_PAGE_SIZE = 30;

export const ACTIVITY_QUERY: RecordQuery<'activity'> = {
  collection: 'activity',
  orderBy: [['createdAt', 'desc']],
  limit: ACTIVITY_PAGE_SIZE,
};

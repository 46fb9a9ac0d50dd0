import type { RecordQuery } from '../services/backend';

export function getUserQuery(userId: string): RecordQuery<'users'> {
  return { collection: 'users', filters: [['id', '==', userId]] };
}

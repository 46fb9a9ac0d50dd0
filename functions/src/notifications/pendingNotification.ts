import type { EpochMillis } from '../../../core/records/base';

/** Marks the activity item with the same id as not mailed yet. */
export interface PendingNotification {
  ownerId: string;
  fileId: string;
  createdAt: EpochMillis;
}

import {
  findQuotaViolation,
  type QuotaRequest,
  type QuotaUsage,
} from '../../../core/quota';
import type { Upload } from '../../../core/records/proofs';
import type { ApiServices } from '../services';

interface NextUpload {
  targetFileId: string;
  request: QuotaRequest;
}

/** The reservations that must be canceled for `next` to fit. Newer ones are kept first. */
export function findBlockingReservations(
  { config, getCurrentTime }: ApiServices,
  usage: QuotaUsage,
  reservations: Upload[],
  next: NextUpload,
): Upload[] {
  const newestFirst = reservations.toSorted(
    (a, b) => b.createdAt - a.createdAt,
  );
  const blocking: Upload[] = [];
  let keptUsage = usage;
  for (const reservation of newestFirst) {
    const usageIfKept: QuotaUsage = {
      ...keptUsage,
      storageBytes: keptUsage.storageBytes + reservation.sizeBytes,
      activeFileCount:
        keptUsage.activeFileCount + (reservation.createsFile ? 1 : 0),
    };
    const violation = findQuotaViolation(
      usageIfKept,
      next.request,
      getCurrentTime(),
      config.fairUseBytes,
    );
    if (violation || reservation.targetFileId === next.targetFileId) {
      blocking.push(reservation);
    } else {
      keptUsage = usageIfKept;
    }
  }
  return blocking;
}

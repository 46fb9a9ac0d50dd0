import type { PageComparison, PageStatus } from '../records/comparisons';
import { colors } from '../theme';

/** `moved` is a page whose only difference is its position or size. */
export type DisplayStatus = PageStatus | 'moved' | 'pending';

export const DISPLAY_STATUS_COLORS = {
  pending: colors.textSecondary,
  changed: colors.diffHighlight,
  moved: colors.warning,
  added: colors.success,
  removed: colors.danger,
};

export function getDisplayStatus(
  comparison: PageComparison | undefined,
): DisplayStatus {
  if (!comparison) {
    return 'pending';
  }
  const { status, shift, resize } = comparison;
  return status === 'same' && (shift || resize) ? 'moved' : status;
}

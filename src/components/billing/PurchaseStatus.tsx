import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../core/records/accounts';
import type { PurchaseOutcome } from '../../api/purchases';
import type { PlanPurchase } from '../../hooks/billing/usePlanPurchase';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import Notice from '../Notice';

type Status = PurchaseOutcome | 'waiting' | 'failed';

const STATUS_APPEARANCES = {
  upgraded: { icon: CircleCheck, color: 'success' },
  restored: { icon: CircleCheck, color: 'success' },
  waiting: { icon: Clock, color: 'accent' },
  pending: { icon: Clock, color: 'warning' },
  unverified: { icon: Clock, color: 'warning' },
  cancelled: { icon: Info },
  'nothing-to-restore': { icon: Info },
  refused: { icon: CircleAlert, color: 'danger' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

function getStatus(purchase: PlanPurchase, plan: Plan): Status | undefined {
  if (purchase.isPending) {
    return 'waiting';
  }
  if (purchase.isError) {
    return 'failed';
  }
  // A delayed purchase can complete in the background while this screen is open.
  const wasDelayed =
    purchase.data === 'pending' || purchase.data === 'unverified';
  return wasDelayed && plan === 'pro' ? 'upgraded' : purchase.data;
}

interface PurchaseStatusProps {
  purchase: PlanPurchase;
  plan: Plan;
}

export default function PurchaseStatus({
  purchase,
  plan,
}: PurchaseStatusProps): ReactNode {
  const { t } = useTranslation('billing');
  const getErrorMessage = useErrorMessage();
  const status = getStatus(purchase, plan);
  const message =
    status === 'failed'
      ? getErrorMessage(purchase.error)
      : status && t(`status.${status}`);
  useAnnouncement(message ?? null);

  if (!status || !message) {
    return null;
  }
  return <Notice {...STATUS_APPEARANCES[status]} message={message} />;
}

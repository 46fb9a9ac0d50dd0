import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  restorePlan,
  upgradePlan,
  type PurchaseOutcome,
} from '../../api/purchases';
import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../context/SessionContext';
import { PURCHASE_RECOVERY_KEY } from './usePurchaseRecovery';

type PurchaseAction = 'upgrade' | 'restore';

export type PlanPurchase = UseMutationResult<
  PurchaseOutcome,
  Error,
  PurchaseAction
>;

/** One mutation for both actions, so that only the latest result is shown. */
export function usePlanPurchase(): PlanPurchase {
  const services = useServices();
  const user = useUser();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: PurchaseAction) =>
      action === 'upgrade'
        ? upgradePlan(services, user.id)
        : restorePlan(services),
    onSuccess(outcome) {
      if (outcome === 'unverified') {
        void queryClient.invalidateQueries({
          queryKey: [PURCHASE_RECOVERY_KEY],
        });
      }
    },
  });
}

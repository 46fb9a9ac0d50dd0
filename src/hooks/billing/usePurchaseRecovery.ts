import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recoverPurchases } from '../../api/purchases';
import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../context/SessionContext';

export const PURCHASE_RECOVERY_KEY = 'purchase-recovery';
const MAX_RETRY_COUNT = 4;

/** Redeems unfinished purchases at launch, on foreground, on reconnect and on store updates. */
export function usePurchaseRecovery(): void {
  const services = useServices();
  const user = useUser();
  const { refetch } = useQuery({
    queryKey: [PURCHASE_RECOVERY_KEY, user.id],
    queryFn: () => recoverPurchases(services),
    retry: MAX_RETRY_COUNT,
  });

  useEffect(
    () => services.billing.watchPurchases(() => void refetch()),
    [services, refetch],
  );
}

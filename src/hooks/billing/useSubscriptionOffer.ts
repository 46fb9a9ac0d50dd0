import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { SubscriptionOffer } from '../../services/billing';

export function useSubscriptionOffer(): UseQueryResult<SubscriptionOffer> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['subscription-offer'],
    queryFn: () => billing.getOffer(),
  });
}

import type { SubscriptionPlan } from '@poker-journal/storage/account/subscriptionPlans';
import { useQuery } from '@tanstack/react-query';
import { createQueryKey } from '../../data/queries.ts';
import { useAccountServices } from '../account/useAccount.ts';

interface Plans {
  /** Undefined while loading, and after a failure. */
  plans: SubscriptionPlan[] | undefined;
  hasFailed: boolean;
  reloadPlans: () => void;
}

export function usePlans(): Plans {
  const { entitlementService } = useAccountServices();
  const { data, isError, refetch } = useQuery({
    queryKey: createQueryKey({ key: ['subscriptionPlans'], tables: [] }),
    queryFn: () => entitlementService.getPlans(),
    // Prices change with the storefront, so each visit fetches them.
    gcTime: 0,
  });
  return { plans: data, hasFailed: isError, reloadPlans: () => void refetch() };
}

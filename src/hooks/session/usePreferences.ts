import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { User, UserPreferences } from '../../../core/records/accounts';
import { getUserQuery } from '../../api/account';
import { getRecordsKey } from '../../cache/recordListeners';
import { useCache } from '../../context/CacheContext';
import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../context/SessionContext';

type PreferenceChanges = Partial<UserPreferences>;

export function usePreferences(
  options?: Pick<
    UseMutationOptions<void, Error, PreferenceChanges>,
    'onSuccess' | 'onError'
  >,
): UseMutationResult<void, Error, PreferenceChanges> {
  const { backend } = useServices();
  const { queryClient } = useCache();
  const userKey = getRecordsKey(getUserQuery(useUser().id));
  return useMutation({
    ...options,
    async mutationFn(changes) {
      await backend.updatePreferences(changes);
      // The listener reports the write later; a switch would flip back until then.
      queryClient.setQueryData<User[]>(userKey, users =>
        users?.map(user => ({ ...user, ...changes })),
      );
    },
  });
}

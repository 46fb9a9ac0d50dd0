import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../../core/limits';
import { getEffectivePlan } from '../../../core/quota';
import type { Plan } from '../../../core/records/accounts';
import { useUser } from '../../context/SessionContext';
import type { Unsubscribe } from '../../services/device';

function subscribeToClock(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, MINUTE_MS);
  return () => clearInterval(intervalId);
}

/** The effective plan. An expiry changes it without any update from the server. */
export function usePlan(): Plan {
  const user = useUser();
  return useSyncExternalStore(subscribeToClock, () =>
    getEffectivePlan(user, Date.now()),
  );
}

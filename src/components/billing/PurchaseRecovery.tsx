import { usePurchaseRecovery } from '../../hooks/billing/usePurchaseRecovery';

/** Mount once while a user is signed in. */
export default function PurchaseRecovery(): null {
  usePurchaseRecovery();
  return null;
}

import type { PropsWithChildren, ReactElement } from 'react';
import PurchaseRecovery from '../components/billing/PurchaseRecovery';
import { QuotaProvider } from '../context/QuotaContext';
import { useActivityToasts } from '../hooks/activity/useActivityToasts';
import { useAccountLanguage } from '../hooks/session/useAccountLanguage';
import { useDeletedFileCleanup } from '../hooks/session/useDeletedFileCleanup';

/** Runs the background work of a session around its screens. */
export default function SignedInLayout({
  children,
}: PropsWithChildren): ReactElement {
  useAccountLanguage();
  useActivityToasts();
  useDeletedFileCleanup();

  return (
    <QuotaProvider>
      <PurchaseRecovery />
      {children}
    </QuotaProvider>
  );
}

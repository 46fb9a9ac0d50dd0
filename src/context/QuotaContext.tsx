import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { getErrorCode, isQuotaCode, type QuotaCode } from '../../core/errors';
import { findQuotaViolation, type QuotaRequest } from '../../core/quota';
import UpgradePrompt from '../components/quota/UpgradePrompt';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { showErrorToast } from '../utils/toasts';
import { useUser } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

interface QuotaGuard {
  /** Returns true when the plan allows `request`; otherwise opens the upgrade prompt. */
  checkQuota: (request: QuotaRequest, fileId?: string) => boolean;
  /** Opens the upgrade prompt for a quota error, and shows any other error as a toast. */
  reportError: (error: unknown, fileId?: string) => void;
}

interface Violation {
  code: QuotaCode;
  /** The file that the blocked action applies to. */
  fileId?: string;
}

const QuotaContext = createContext<QuotaGuard | null>(null);

export function QuotaProvider({ children }: PropsWithChildren): ReactElement {
  const user = useUser();
  const getErrorMessage = useErrorMessage();
  const [violation, setViolation] = useState<Violation | null>(null);

  const guard: QuotaGuard = {
    checkQuota(request, fileId) {
      const code = findQuotaViolation(user, request, Date.now());
      setViolation(code && { code, fileId });
      return code === null;
    },
    reportError(error, fileId) {
      const code = getErrorCode(error);
      if (isQuotaCode(code)) {
        setViolation({ code, fileId });
      } else {
        showErrorToast(getErrorMessage(code));
      }
    },
  };

  return (
    <QuotaContext value={guard}>
      {children}
      {violation && (
        <UpgradePrompt {...violation} onClose={() => setViolation(null)} />
      )}
    </QuotaContext>
  );
}

export function useQuotaGuard(): QuotaGuard {
  return useRequiredContext(QuotaContext, 'QuotaContext');
}

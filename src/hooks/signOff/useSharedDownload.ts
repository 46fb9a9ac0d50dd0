import type { SignOffResults } from '../../../core/operations/signOff';
import { useServices } from '../../context/ServicesContext';
import { useOperation, type OperationMutation } from '../useOperation';

/** Asks the server for a file and passes it to the share sheet. Pending until both finish. */
export function useSharedDownload<Name extends keyof SignOffResults>(
  name: Name,
): OperationMutation<Name> {
  const { shareSheet } = useServices();
  return useOperation(name, {
    onSuccess: download => shareSheet.shareDownload(download),
  });
}

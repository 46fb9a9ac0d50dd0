import type { ProofFile } from '../../../core/records/proofs';
import { buildShareUrl } from '../../../core/shareLink';
import { useServices } from '../../context/ServicesContext';

export function useShareUrl(file: ProofFile): string {
  const { config } = useServices();
  return buildShareUrl(config.reviewBaseUrl, file.shareToken);
}

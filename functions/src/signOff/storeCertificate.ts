import type { RenderingServices } from '../services';
import { buildCertificatePdf } from './certificate/buildCertificatePdf';
import type { CertificateContent } from './exportContent';
import { storeExport } from './storedExports';

export function storeCertificate(
  services: RenderingServices,
  content: CertificateContent,
): Promise<void> {
  return storeExport(services, { kind: 'certificate', content }, () =>
    buildCertificatePdf(services, content),
  );
}

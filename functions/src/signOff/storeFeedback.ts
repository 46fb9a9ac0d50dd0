import type { RenderingServices } from '../services';
import { buildFeedbackPdf } from './feedback/buildFeedbackPdf';
import type { ExportContent } from './exportContent';
import { storeExport } from './storedExports';

export function storeFeedback(
  services: RenderingServices,
  content: ExportContent,
): Promise<void> {
  return storeExport(services, { kind: 'feedback', content }, () =>
    buildFeedbackPdf(services.objectStore, content),
  );
}

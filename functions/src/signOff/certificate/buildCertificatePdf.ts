import { PDFDocument } from '@cantoo/pdf-lib';
import type { BaseServices } from '../../services';
import { getTranslator } from '../../translations';
import type { CertificateContent } from '../exportContent';
import { PageFlow } from './pageFlow';
import { writeDecisionLog } from './writeDecisionLog';
import { writeOpenThreads } from './writeOpenThreads';
import { writeSummary } from './writeSummary';
import { writeThumbnails } from './writeThumbnails';

const FOOTER_DIGEST_LENGTH = 16;

export async function buildCertificatePdf(
  { objectStore, getCurrentTime }: BaseServices,
  content: CertificateContent,
): Promise<Uint8Array> {
  const { locale, fileName, version } = content;
  const t = getTranslator(locale, 'exports');
  const issuedAt = getCurrentTime();
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(`${t('title')} · ${fileName}`);
  document.setCreator('Inkpass');
  document.setCreationDate(new Date(issuedAt));
  document.setLanguage(locale);

  const flow = new PageFlow(document);
  await writeSummary(flow, content, issuedAt);
  await writeDecisionLog(flow, content);
  await writeThumbnails(flow, content, objectStore);
  await writeOpenThreads(flow, content);

  const pages = document.getPages();
  for (const [index, page] of pages.entries()) {
    const footerParts = [
      t('title'),
      t('version', { ns: 'common', number: version.number }),
      `SHA-256 ${version.sha256?.slice(0, FOOTER_DIGEST_LENGTH)}…`,
      `${index + 1} / ${pages.length}`,
    ];
    await flow.writeFooter(page, footerParts.join(' · '));
  }
  return document.save();
}
